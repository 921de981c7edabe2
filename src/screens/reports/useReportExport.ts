import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDevice } from '@hooks/useDevice';
import { useFormatters } from '@hooks/useFormatters';
import { useHttpClient } from '@hooks/useHttpClient';
import { useSession } from '@hooks/useSession';
import type { FilePath } from '@services/device/types';
import type { ReportFilter } from '@services/report.service';
import { exportCsv } from '@services/reportExport/exportCsv';
import { exportPdf, type PdfProgress } from '@services/reportExport/exportPdf';

export type ExportFormat = 'csv' | 'pdf';

/** `progress` is null until the first jobs of a PDF are ready, and always for a CSV. */
export type ExportStatus = { format: ExportFormat; progress: PdfProgress | null };

type ReportExport = {
  status: ExportStatus | null;
  /** Also true while a cancelled export finishes its step: only one PDF can render at a time. */
  isRunning: boolean;
  startExport: (format: ExportFormat) => void;
  cancelExport: () => void;
};

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

/** Builds the files of a report and opens the share sheet with them. */
export function useReportExport(filter: ReportFilter, description: string): ReportExport {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const http = useHttpClient();
  const { files, pdf, share } = useDevice();
  const { organization } = useSession();
  const [status, setStatus] = useState<ExportStatus | null>(null);
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function createFiles(format: ExportFormat, signal: AbortSignal): Promise<FilePath[]> {
    if (format === 'csv') {
      return [await exportCsv(http, filter)];
    }
    return exportPdf({
      http,
      files,
      pdf,
      t,
      formatters,
      filter,
      signal,
      heading: { companyName: organization.name, timeZone: organization.timeZone, description },
      onProgress: progress => setStatus({ format, progress }),
    });
  }

  const { run, isRunning } = useAsyncAction(async (format: ExportFormat) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setStatus({ format, progress: null });
    const paths = await createFiles(format, signal)
      .catch((error: unknown) => (signal.aborted ? [] : Promise.reject(error)))
      .finally(() => setStatus(null));
    if (!signal.aborted) {
      await share.shareFiles({
        paths,
        mimeType: MIME_TYPES[format],
        title: t('reports.pdf.title'),
      });
    }
  });

  function cancelExport(): void {
    abortController.current?.abort();
    setStatus(null);
  }

  return { status, isRunning, startExport: run, cancelExport };
}
