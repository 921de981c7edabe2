import FileText from 'lucide-react-native/icons/file-text';
import Sheet from 'lucide-react-native/icons/sheet';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { TextButton } from '@components/buttons/TextButton';
import { AppText } from '@components/common/AppText';
import { ProgressBar } from '@components/feedback/ProgressBar';
import { Column, Row } from '@components/layout/Stack';
import { useFormatters } from '@hooks/useFormatters';
import { useSnackbar } from '@hooks/useSnackbar';
import type { ReportFilter } from '@services/report.service';
import { MAX_PDF_JOB_COUNT } from '@services/reportExport/exportPdf';

import { useReportExport, type ExportStatus } from './useReportExport';

type ExportActionsProps = {
  filter: ReportFilter;
  description: string;
  /** Undefined until the report has loaded. */
  jobCount: number | undefined;
};

/** Progress replaces the buttons. It is no dialog, since iOS cannot share while one is closing. */
export function ExportActions({ filter, description, jobCount }: ExportActionsProps): JSX.Element {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const showSnackbar = useSnackbar();
  const { status, startExport, cancelExport } = useReportExport(filter, description);

  function startPdfExport(): void {
    if (jobCount !== undefined && jobCount > MAX_PDF_JOB_COUNT) {
      showSnackbar({
        isError: true,
        text: t('reports.export.tooManyJobs', { max: formatCount(MAX_PDF_JOB_COUNT) }),
      });
    } else {
      startExport('pdf');
    }
  }

  if (status) {
    return <ExportProgress {...status} onCancel={cancelExport} />;
  }
  const isDisabled = jobCount === undefined;
  return (
    <Row gap="sm">
      <Button
        grow={1}
        variant="secondary"
        icon={Sheet}
        label="CSV"
        accessibilityLabel={t('reports.export.csv')}
        isDisabled={isDisabled}
        onPress={() => startExport('csv')}
      />
      <Button
        grow={1}
        icon={FileText}
        label="PDF"
        accessibilityLabel={t('reports.export.pdf')}
        isDisabled={isDisabled}
        onPress={startPdfExport}
      />
    </Row>
  );
}

// The start and the end of the bar stand for loading the rows and rendering the last file.
const FIRST_FRACTION = 0.1;
const JOBS_FRACTION = 0.85;

function ExportProgress({
  format,
  progress,
  onCancel,
}: ExportStatus & { onCancel: () => void }): JSX.Element {
  const { t } = useTranslation();
  const label = t('reports.export.preparing', { format: format.toUpperCase() });
  const finishedFraction = progress ? progress.finishedJobCount / progress.jobCount : 0;
  return (
    <Column gap="none">
      <Row gap="sm" justify="space-between">
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong" aria-live="polite">
            {label}
          </AppText>
          {progress && (
            <AppText variant="meta" color="textSecondary">
              {t('reports.export.progress', {
                finished: progress.finishedJobCount,
                count: progress.jobCount,
              })}
            </AppText>
          )}
        </Column>
        <TextButton label={t('common.cancel')} onPress={onCancel} />
      </Row>
      <ProgressBar label={label} fraction={FIRST_FRACTION + finishedFraction * JOBS_FRACTION} />
    </Column>
  );
}
