import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@components/feedback/QueryContent';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { useJob } from '@hooks/useJob';
import type { ScreenProps } from '@navigation/types';

import { JobView } from './JobView';

export function JobScreen({ route }: ScreenProps<'Job'>): JSX.Element {
  const { t } = useTranslation();
  const { jobId, issueDraft } = route.params;
  const query = useJob(jobId);

  if (query.data) {
    return <JobView key={jobId} job={query.data} issueDraft={issueDraft} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('job.title')} />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
