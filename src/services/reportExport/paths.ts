import type { FilePath } from '@services/device/types';
import type { DateRange } from '@typings/api';

/** The receiver of a shared file sees this name. `suffix` ends with the extension. */
export function getReportPath({ from, to }: DateRange, suffix: string): FilePath {
  return `cache/exports/mowing-report-${from}-to-${to}${suffix}`;
}

export function getThumbnailPath(photoId: string): FilePath {
  return `cache/exports/thumbnails/${photoId}.jpg`;
}
