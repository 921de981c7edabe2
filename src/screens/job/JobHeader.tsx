import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@components/common/StatusTag';
import { BackButton } from '@components/headers/BackButton';
import { GradientHeader } from '@components/headers/GradientHeader';
import { JobStatusTag } from '@components/jobs/JobStatusTag';
import { useNow } from '@hooks/useNow';
import { useRoutes } from '@hooks/useRoutes';
import type { Job } from '@typings/api';
import { formatElapsedTime, getDistinctYardName, getStreetLine } from '@utils/format';

import { YardCard } from './YardCard';

export function JobHeader({ job }: { job: Job }): JSX.Element {
  const { t } = useTranslation();
  const { sequence, startedAt } = job;
  const total = useRoutes(job.date, job.date).data?.find(route => route.id === job.routeId)?.jobs
    .length;
  return (
    <GradientHeader
      toolbar={
        <>
          <BackButton />
          {job.status === 'in_progress' && startedAt ? (
            <MowingTimer startedAt={startedAt} />
          ) : (
            !job.isRemoved && <JobStatusTag status={job.status} />
          )}
        </>
      }
      eyebrow={total && !job.isRemoved ? t('job.stopOf', { sequence, total }) : t('job.title')}
      title={getStreetLine(job.yard.address)}
      titleVariant="display"
      subtitle={getDistinctYardName(job.yard)}
      summary={<YardCard yard={job.yard} />}
    />
  );
}

function MowingTimer({ startedAt }: { startedAt: string }): JSX.Element {
  const { t } = useTranslation();
  const duration = formatElapsedTime(useNow(1000) - Date.parse(startedAt));
  return <StatusTag icon={Timer} tone="accent" label={t('job.mowingFor', { duration })} />;
}
