import type { QueryClient } from '@tanstack/react-query';

import type { DeviceServices } from '@services/device/types';
import type { HttpClient } from '@services/httpClient';
import type { AppStore } from '@store/store';
import type { User } from '@typings/api';

import type { UserStorage } from './userStorage';

/** What the parts of the engine share. It belongs to one sign-in of one user. */
export interface SyncContext {
  device: DeviceServices;
  http: HttpClient;
  queryClient: QueryClient;
  storage: UserStorage;
  store: AppStore;
  getUser(): User;
  /** The date in the organization's time zone. */
  getToday(): string;
}
