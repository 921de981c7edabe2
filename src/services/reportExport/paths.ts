import { EXPORT_DIRECTORY } from '@services/device/paths';
import type { FilePath } from '@services/device/types';
import type { DateRange } from '@typings/api';
import { createId } from '@utils/ids';

/** The receiver of a shared file sees this name. `suffix` ends with the extension. */
export function getReportPath({ from, to }: DateRange, suffix: string): FilePath {
  return `${EXPORT_DIRECTORY}/mowing-report-${from}-to-${to}${suffix}`;
}

/** Unique, because a cancelled export may still be downloading the same photo. */
export function createThumbnailPath(): FilePath {
  return `${EXPORT_DIRECTORY}/thumbnails/${createId()}.jpg`;
}
