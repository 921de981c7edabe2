import type { MapTone } from '@services/device/types';
import type { JobStatus } from '@typings/api';

export const MARKER_TONES: Record<JobStatus, MapTone> = {
  scheduled: 'primary',
  in_progress: 'accent',
  completed: 'success',
  skipped: 'muted',
};
