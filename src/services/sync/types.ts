import type {
  IssueWrite,
  Job,
  JobEvent,
  JobWrite,
  NoteWrite,
  PhotoWrite,
  Route,
  RouteWrite,
  TeamMember,
  Yard,
  YardWrite,
} from '@typings/api';

interface Upsert<Entity extends string, Payload> {
  entity: Entity;
  entityId: string;
  payload: Payload;
}

/** One change by the user. Sending it twice has the same effect as sending it once. */
export type Write =
  | Upsert<'yard', YardWrite>
  | Upsert<'route', RouteWrite>
  | Upsert<'job', JobWrite>
  | Upsert<'photo', PhotoWrite>
  | Upsert<'note', NoteWrite>
  | Upsert<'issue', IssueWrite>
  | Upsert<'verification', { jobId: string }>
  | Upsert<'resolution', { jobId: string }>;

/** A queued write. This is also its stored format, which later releases must keep reading. */
export type SyncItem = Write & {
  id: string;
  /** The send order. */
  sequence: number;
  /** The street address, yard name or mower name that identifies the item to the user. */
  subject: string;
  /** The items that the server must acknowledge first. */
  dependsOn: string[];
  /** How often the server has refused it. Connection failures do not count. */
  attempts: number;
  /** The error code of the last refusal. */
  lastError: string | null;
  createdAt: string;
};

/** What the server holds after a write. Only these three entities can conflict. */
export interface Acknowledgement {
  item: SyncItem;
  yard?: Yard;
  route?: Route;
  job?: Job;
}

export type RouteRecord = Omit<Route, 'jobs'> & { jobIds: string[] };

/** The last known server state. Each entry of each table is stored under its own key. */
export interface ServerData {
  yards: Record<string, Yard>;
  routes: Record<string, RouteRecord>;
  jobs: Record<string, Job>;
  jobEvents: Record<string, JobEvent[]>;
  /** An absent entry has never been loaded, which is different from an empty list. */
  lists: {
    areYardsLoaded?: true;
    routeDates?: string[];
    reviewJobIds?: string[];
    team?: TeamMember[];
  };
}
