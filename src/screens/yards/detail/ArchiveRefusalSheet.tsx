import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@components/feedback/Callout';
import { JobStatusTag } from '@components/jobs/JobStatusTag';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useFormatters } from '@hooks/useFormatters';
import type { Job } from '@typings/api';
import { capitalizeText } from '@utils/format';

type ArchiveRefusalSheetProps = { jobs: Job[]; onClose: () => void };

export function ArchiveRefusalSheet({ jobs, onClose }: ArchiveRefusalSheetProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  // A scheduled job is removed in its route; a started one can only be skipped, in Job Review.
  function openJob({ id, status, mowerId, date }: Job): void {
    onClose();
    if (status === 'scheduled') {
      navigation.navigate('RouteEditor', { mowerId, date });
    } else {
      navigation.navigate('JobReview', { jobId: id });
    }
  }

  return (
    <ModalSheet title={t('yards.archive.refusalTitle')} onClose={onClose}>
      <Callout
        icon={CalendarClock}
        tone="accent"
        title={t('yards.archive.refusalCount', { count: jobs.length })}
        message={t('yards.archive.refusalMessage')}
      />
      <ListGroup>
        {jobs.map(job => (
          <ListItem
            key={job.id}
            title={capitalizeText(formatDate(job.date, 'long'))}
            subtitle={job.mowerName}
            tag={<JobStatusTag status={job.status} />}
            onPress={() => openJob(job)}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
