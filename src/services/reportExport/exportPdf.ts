import { getErrorCode } from '@services/apiError';
import type { DeviceServices, FilePath } from '@services/device/types';
import type { HttpClient } from '@services/httpClient';
import { downloadPhoto } from '@services/photo.service';
import {
  fetchReport,
  type Report,
  type ReportFilter,
  type ReportRow,
} from '@services/report.service';
import { splitIntoChunks } from '@utils/chunks';

import { createThumbnailPath, getReportPath } from './paths';
import { renderPdfDocument, type PdfDocument, type PdfHeading } from './pdfDocument';

/** A file's HTML is one string in memory, with two thumbnails of about 20 kB per row. */
export const ROWS_PER_FILE = 150;
export const MAX_PDF_JOB_COUNT = 3000;

const PAGE_SIZE = 500;
const CONCURRENT_ROW_COUNT = 3;
// The server has no such photo, or cannot read its file. Any other failure ends the export.
const UNAVAILABLE_PHOTO_CODES = ['not_found', 'storage_unavailable'];

export type PdfProgress = { finishedJobCount: number; jobCount: number };

type PdfExport = Pick<DeviceServices, 'files' | 'pdf'> &
  Pick<PdfDocument, 't' | 'formatters'> & {
    http: HttpClient;
    filter: ReportFilter;
    heading: PdfHeading;
    signal: AbortSignal;
    onProgress: (progress: PdfProgress) => void;
  };

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The PDF export was aborted');
  }
}

async function fetchWholeReport({ http, filter, signal }: PdfExport): Promise<Report> {
  const items: ReportRow[] = [];
  let page: Report | undefined;
  do {
    throwIfAborted(signal);
    page = await fetchReport(http.api, filter, {
      cursor: page?.nextCursor ?? null,
      limit: PAGE_SIZE,
    });
    items.push(...page.items);
  } while (page.nextCursor !== null);
  return { ...page, items };
}

/** Returns a `data:` URI, the only kind of image that the PDF renderer loads on iOS. */
async function loadThumbnail(photoId: string, { http, files }: PdfExport): Promise<string | null> {
  const path = createThumbnailPath();
  try {
    await downloadPhoto(http, photoId, 'thumbnail', path);
    return `data:image/jpeg;base64,${await files.readBase64(path)}`;
  } catch (error) {
    if (UNAVAILABLE_PHOTO_CODES.includes(getErrorCode(error))) {
      return null;
    }
    throw error;
  } finally {
    await files.remove(path);
  }
}

async function loadThumbnails(
  rows: ReportRow[],
  options: PdfExport,
  onRowsLoaded: (rowCount: number) => void,
): Promise<Map<string, string>> {
  const thumbnails = new Map<string, string>();
  for (const batch of splitIntoChunks(rows, CONCURRENT_ROW_COUNT)) {
    const photoIds = batch
      .flatMap(row => [row.beforePhotoId, row.afterPhotoId])
      .filter(id => id !== null);
    await Promise.all(
      photoIds.map(async photoId => {
        const uri = await loadThumbnail(photoId, options);
        if (uri !== null) {
          thumbnails.set(photoId, uri);
        }
      }),
    );
    throwIfAborted(options.signal);
    onRowsLoaded(batch.length);
  }
  return thumbnails;
}

/** Writes the report, oldest job first, to one or more files. Rejects once `signal` is aborted. */
export async function exportPdf(options: PdfExport): Promise<FilePath[]> {
  const { pdf, filter, heading, t, formatters, onProgress } = options;
  const { totals, items } = await fetchWholeReport(options);
  const parts = items.length > 0 ? splitIntoChunks(items.reverse(), ROWS_PER_FILE) : [[]];
  const partCount = parts.length;
  const paths: FilePath[] = [];
  let finishedJobCount = 0;

  for (const rows of parts) {
    const thumbnails = await loadThumbnails(rows, options, rowCount => {
      finishedJobCount += rowCount;
      onProgress({ finishedJobCount, jobCount: items.length });
    });
    const partNumber = paths.length + 1;
    const destination = getReportPath(
      filter,
      partCount > 1 ? `-${partNumber}-of-${partCount}.pdf` : '.pdf',
    );
    const html = renderPdfDocument({
      ...heading,
      totals,
      rows,
      thumbnails,
      partNumber,
      partCount,
      t,
      formatters,
    });
    await pdf.createPdf({ html, destination });
    paths.push(destination);
  }
  return paths;
}
