import { StackActions, useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SkipSheet } from '@components/jobs/SkipSheet';
import { ConfirmModal } from '@components/overlays/ConfirmModal';
import type { Job } from '@typings/api';
import { getStreetLine } from '@utils/format';

type OtherJobModalProps = { runningJob: Job; onClose: () => void };

export function OtherJobModal({ runningJob, onClose }: OtherJobModalProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSkipping, setIsSkipping] = useState(false);

  if (isSkipping) {
    return <SkipSheet job={runningJob} onClose={onClose} onSkipped={onClose} />;
  }
  return (
    <ConfirmModal
      icon={Timer}
      title={t('job.otherJob.title')}
      message={t('job.otherJob.message', { street: getStreetLine(runningJob.yard.address) })}
      confirm={{
        label: t('job.otherJob.open'),
        onPress: () => {
          onClose();
          navigation.dispatch(StackActions.replace('Job', { jobId: runningJob.id }));
        },
      }}
      alternative={{ label: t('job.otherJob.skip'), onPress: () => setIsSkipping(true) }}
      onCancel={onClose}
    />
  );
}
