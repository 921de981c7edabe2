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

type ExportFormat = 'csv' | 'pdf';

/** `progress` is null until the first jobs of a PDF are ready, and always for a CSV. */
export type ExportStatus = { format: ExportFormat; progress: PdfProgress | null };

type ReportExport = {
  status: ExportStatus | null;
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

  const { run } = useAsyncAction(async (format: ExportFormat) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setStatus({ format, progress: null });
    // A download cannot be interrupted, so Cancel stops waiting for it.
    const cancellation = new Promise<null>(resolve =>
      signal.addEventListener('abort', () => resolve(null)),
    );
    const paths = await Promise.race([createFiles(format, signal), cancellation]).finally(() =>
      setStatus(null),
    );
    if (paths) {
      await share.shareFiles({
        paths,
        mimeType: MIME_TYPES[format],
        title: t('reports.pdf.title'),
      });
    }
  });

  return { status, startExport: run, cancelExport: () => abortController.current?.abort() };
}
