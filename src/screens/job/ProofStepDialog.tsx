import Camera from 'lucide-react-native/icons/camera';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { ProgressBar } from '@components/feedback/ProgressBar';
import { Column } from '@components/layout/Stack';
import { ConfirmModal } from '@components/overlays/ConfirmModal';
import { useFormatters } from '@hooks/useFormatters';
import { FIX_TIMEOUT_MS } from '@services/capture/bestFix';
import type { RequiredPhotoKind } from '@utils/jobRules';

import { OtherJobModal } from './OtherJobModal';
import { PermissionModal } from './PermissionModal';
import type { ProofStepControl } from './useProofStep';

type ProofStepDialogProps = {
  proofStep: ProofStepControl;
  onTakePhoto: (kind: RequiredPhotoKind) => void;
};

/** A faster fix shows only the button's spinner, so that the dialog does not flash. */
const WAIT_DIALOG_DELAY_MS = 500;

export function ProofStepDialog({
  proofStep,
  onTakePhoto,
}: ProofStepDialogProps): JSX.Element | null {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  const { prompt, run, saveWithoutFix, dismiss } = proofStep;

  if (prompt === null) {
    return null;
  }
  if (prompt.type === 'permission') {
    return <PermissionModal problem={prompt.problem} onClose={dismiss} />;
  }
  if (prompt.type === 'other_job') {
    return <OtherJobModal runningJob={prompt.job} onClose={dismiss} />;
  }
  if (prompt.type === 'missing_photo') {
    const { kind } = prompt;
    return (
      <ConfirmModal
        icon={Camera}
        title={t(`job.photos.required.${kind}`)}
        message={t('job.photos.requiredHint')}
        confirm={{
          label: t(`job.photos.take.${kind}`),
          onPress: () => {
            dismiss();
            onTakePhoto(kind);
          },
        }}
        onCancel={dismiss}
      />
    );
  }
  if (prompt.type === 'no_fix') {
    return (
      <ConfirmModal
        icon={LocateOff}
        title={t('job.gps.noFixTitle')}
        message={t('job.gps.noFixMessage')}
        confirm={{ label: t('common.retry'), onPress: run }}
        alternative={{ label: t('job.gps.continue'), onPress: saveWithoutFix }}
        onCancel={dismiss}
      />
    );
  }

  const { elapsedMs, accuracyM } = prompt.progress;
  return elapsedMs < WAIT_DIALOG_DELAY_MS ? null : (
    <ConfirmModal
      icon={LocateFixed}
      title={t('job.gps.title')}
      message={t('job.gps.message')}
      onCancel={dismiss}
    >
      <Column gap="sm">
        <ProgressBar
          label={t('job.gps.title')}
          fraction={Math.min(1, elapsedMs / FIX_TIMEOUT_MS)}
        />
        <AppText variant="metaStrong" align="center">
          {accuracyM === null
            ? t('job.gps.searching')
            : t('job.gps.accuracy', { distance: formatMeters(accuracyM) })}
        </AppText>
      </Column>
    </ConfirmModal>
  );
}
