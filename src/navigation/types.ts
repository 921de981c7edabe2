import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Photo } from '@typings/api';
import type { IsoDate } from '@utils/dates';

/** An issue report that was interrupted when Android killed the app behind the camera. */
export type InterruptedIssue = {
  type?: string;
  text?: string;
  photo?: Pick<Photo, 'id' | 'takenAt'>;
};

export type AdminTabParamList = {
  AdminHome: { date?: IsoDate } | undefined;
  Yards: undefined;
  Team: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type MowerTabParamList = {
  Today: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  AcceptInvite: { token?: string } | undefined;
  ResetPassword: { token?: string } | undefined;

  AdminTabs: NavigatorScreenParams<AdminTabParamList> | undefined;
  RouteEditor: { mowerId: string; date: IsoDate };
  PlanWeek: { date: IsoDate };
  MyRoute: undefined;
  NeedsReview: undefined;
  JobReview: { jobId: string; isReviewQueue?: boolean };
  YardForm: { yardId?: string } | undefined;
  YardDetail: { yardId: string };
  YardImport: undefined;
  PinCheck: undefined;

  MowerTabs: NavigatorScreenParams<MowerTabParamList> | undefined;

  Job: { jobId: string; issueDraft?: InterruptedIssue };
  PhotoViewer: { photos: Pick<Photo, 'id' | 'kind' | 'takenAt'>[]; initialIndex: number };
  Sync: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
