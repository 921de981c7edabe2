import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { JSX } from 'react';

import { AcceptInviteScreen } from '@screens/auth/AcceptInviteScreen';
import { ForgotPasswordScreen } from '@screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@screens/auth/SignInScreen';
import { SignUpScreen } from '@screens/auth/SignUpScreen';
import { JobScreen } from '@screens/job/JobScreen';
import { PlanWeekScreen } from '@screens/plan/PlanWeekScreen';
import { JobReviewScreen } from '@screens/review/JobReviewScreen';
import { NeedsReviewScreen } from '@screens/review/NeedsReviewScreen';
import { PhotoViewerScreen } from '@screens/review/PhotoViewerScreen';
import { RouteEditorScreen } from '@screens/route/RouteEditorScreen';
import { SyncScreen } from '@screens/sync/SyncScreen';
import { TodayScreen } from '@screens/today/TodayScreen';
import { PinCheckScreen } from '@screens/yards/PinCheckScreen';
import { YardDetailScreen } from '@screens/yards/YardDetailScreen';
import { YardFormScreen } from '@screens/yards/YardFormScreen';
import { YardImportScreen } from '@screens/yards/YardImportScreen';
import type { User } from '@typings/api';

import { AdminTabs, MowerTabs } from './TabNavigators';
import type { RootStackParamList } from './types';

type RootStackProps = { user: User | null };

const Stack = createNativeStackNavigator<RootStackParamList>();

// iOS 26 otherwise takes a drag on the photo slider or viewer as the back gesture.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

/** Registers only the screens that `user` may open. The first one is the home screen. */
export function RootStack({ user }: RootStackProps): JSX.Element {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {user === null && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </>
      )}
      {user?.role === 'admin' && (
        <>
          <Stack.Screen name="AdminTabs" component={AdminTabs} />
          <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
          <Stack.Screen name="PlanWeek" component={PlanWeekScreen} />
          <Stack.Screen name="MyRoute" component={TodayScreen} />
          <Stack.Screen name="NeedsReview" component={NeedsReviewScreen} />
          <Stack.Screen name="JobReview" component={JobReviewScreen} options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="YardForm" component={YardFormScreen} />
          <Stack.Screen name="YardDetail" component={YardDetailScreen} />
          <Stack.Screen name="YardImport" component={YardImportScreen} />
          <Stack.Screen name="PinCheck" component={PinCheckScreen} />
        </>
      )}
      {user?.role === 'mower' && <Stack.Screen name="MowerTabs" component={MowerTabs} />}
      {user && (
        <Stack.Group navigationKey={user.role}>
          <Stack.Screen name="Job" component={JobScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ ...EDGE_SWIPE_ONLY, animation: 'fade' }}
          />
        </Stack.Group>
      )}
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
