import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type Organization = Schemas['Organization'];
export type User = Schemas['User'];
export type Role = User['role'];
export type Language = User['language'];
export type Session = Schemas['Account'];
export type AuthSession = Schemas['AuthSession'];
export type TeamMember = Schemas['TeamMember'];

export type Yard = Schemas['Yard'];
export type YardSchedule = Schemas['YardSchedule'];

/** `uploadState` is present only while the photo is queued on this phone. */
export type Photo = Schemas['Photo'] & { uploadState?: 'pending' | 'failed' };
export type PhotoKind = Photo['kind'];
export type PhotoSize = 'thumbnail' | 'full';
export type Note = Schemas['Note'];
export type Issue = Schemas['Issue'];
export type IssueType = Issue['type'];
export type Job = Omit<Schemas['Job'], 'photos'> & { photos: Photo[] };
export type JobDetail = Job & Pick<Schemas['JobDetail'], 'events'>;
export type JobEvent = Schemas['JobEvent'];
export type JobStatus = Job['status'];
export type JobYard = Schemas['JobYard'];
export type FlagReason = Job['flagReasons'][number];
export type Route = Omit<Schemas['Route'], 'jobs'> & { jobs: Job[] };

// The app sends every field of a write, including those that the server would default.
export type YardWrite = Required<Schemas['YardWrite']>;
export type RouteWrite = Required<Schemas['RouteWrite']>;
export type JobWrite = Required<Schemas['JobWrite']>;
export type NoteWrite = Required<Schemas['NoteWrite']>;
export type IssueWrite = Required<Schemas['IssueWrite']>;
export type PhotoWrite = Pick<Photo, 'jobId' | 'kind' | 'takenAt'>;

/** Both dates are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}
