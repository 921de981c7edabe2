import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@components/feedback/Skeleton';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useJob } from '@hooks/useJob';
import type { ScreenProps } from '@navigation/types';
import { getStreetLine, joinDetails } from '@utils/format';

import { GpsEvidence } from './GpsEvidence';
import { IssueList } from './IssueList';
import { JobHistory } from './JobHistory';
import { NoteList } from './NoteList';
import { PhotoComparison, PhotoGallery } from './PhotoEvidence';
import { PinSuggestion } from './PinSuggestion';
import { ProofLinkList } from './ProofLinkList';
import { ReviewActions } from './ReviewActions';
import { ReviewQueueBar } from './ReviewQueueBar';
import { ShareProofButton } from './ShareProofButton';
import { StatusCallouts } from './StatusCallouts';
import { useReviewQueue } from './useReviewQueue';

const SKELETON = (
  <>
    <Skeleton height={238} />
    <Skeleton height={220} />
    <ListSkeleton rowCount={2} />
  </>
);

export function JobReviewScreen({ route }: ScreenProps<'JobReview'>): JSX.Element {
  const { jobId, isReviewQueue } = route.params;
  return isReviewQueue ? <QueuedJobReview jobId={jobId} /> : <JobReview jobId={jobId} />;
}

function QueuedJobReview({ jobId }: { jobId: string }): JSX.Element {
  const queue = useReviewQueue(jobId);
  // The key resets the scroll position and closes any sheet when the queue advances.
  return <JobReview key={jobId} jobId={jobId} banner={<ReviewQueueBar {...queue} />} />;
}

function JobReview({ jobId, banner }: { jobId: string; banner?: JSX.Element }): JSX.Element {
  const { t } = useTranslation();
  const query = useJob(jobId);
  const job = query.data;

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={job?.yard.name ?? t('review.title')}
            subtitle={job && joinDetails(getStreetLine(job.yard.address), job.mowerName)}
            actions={job?.status === 'completed' && <ShareProofButton job={job} isCompact />}
          />
          <SyncBanner />
          {banner}
        </>
      }
      footer={job && !job.isRemoved && <ReviewActions job={job} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={SKELETON}>
        {loadedJob => (
          <>
            <StatusCallouts job={loadedJob} />
            <IssueList job={loadedJob} />
            <PhotoComparison job={loadedJob} />
            <GpsEvidence job={loadedJob} />
            <PinSuggestion job={loadedJob} />
            <JobHistory job={loadedJob} />
            <PhotoGallery job={loadedJob} />
            <NoteList notes={loadedJob.notes} />
            {loadedJob.status === 'completed' && <ProofLinkList jobId={jobId} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
