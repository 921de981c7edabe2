import { getStreetLine } from '@utils/format';

import type { ServerData, Write } from '../types';
import { getWriteJobId } from './dependencies';

/** The name by which the user knows the record that `write` changes. */
export function getSubject(write: Write, data: ServerData): string {
  if (write.entity === 'yard') {
    return write.payload.name;
  }
  if (write.entity === 'route') {
    return data.lists.team?.find(({ id }) => id === write.payload.mowerId)?.displayName ?? '';
  }
  return getStreetLine(data.jobs[getWriteJobId(write) ?? '']?.yard.address ?? '');
}
