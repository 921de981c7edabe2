import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { SkipSheet } from '@components/jobs/SkipSheet';
import { Screen } from '@components/layout/Screen';
import { Row } from '@components/layout/Stack';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useSnackbar } from '@hooks/useSnackbar';
import type { InterruptedIssue } from '@navigation/types';
import type { Job } from '@typings/api';
import { getStreetLine } from '@utils/format';
import { isJobOpen } from '@utils/routeProgress';

import { IssueSheet } from './IssueSheet';
import { JobActivity } from './JobActivity';
import { JobHeader } from './JobHeader';
import { JobOutcomeCallout } from './JobOutcomeCallout';
import { JobPhotos } from './JobPhotos';
import { NoteSheet } from './NoteSheet';
import { ProofStepDialog } from './ProofStepDialog';
import { StartFixRow } from './StartFixRow';
import { useJobCamera } from './useJobCamera';
import { useProofStep } from './useProofStep';

type JobViewProps = { job: Job; issueDraft?: InterruptedIssue };

type SheetName = 'note' | 'issue' | 'skip';

export function JobView({ job, issueDraft }: JobViewProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const camera = useJobCamera(job.id);
  const proofStep = useProofStep(job);
  const [sheet, setSheet] = useState<SheetName | null>(issueDraft ? 'issue' : null);

  const isOpen = isJobOpen(job);
  const isRunning = job.status === 'in_progress';
  const closeSheet = (): void => setSheet(null);

  const footer = isOpen ? (
    <Row gap="sm">
      <Button
        grow={1}
        size="large"
        variant="secondary"
        label={t('job.skip.action')}
        onPress={() => setSheet('skip')}
      />
      <Button
        grow={3}
        size="large"
        icon={isRunning ? CircleCheck : Play}
        label={t(isRunning ? 'job.complete' : 'job.start')}
        isBusy={proofStep.isRunning || camera.isRunning}
        onPress={proofStep.run}
      />
    </Row>
  ) : (
    <Button size="large" label={t('job.backToRoute')} onPress={navigation.goBack} />
  );

  return (
    <Screen hero={<JobHeader job={job} />} footer={footer}>
      <JobOutcomeCallout job={job} />
      <JobPhotos job={job} camera={camera} />
      {job.status !== 'completed' && (
        <ListGroup>
          {isRunning && <StartFixRow job={job} />}
          <ListItem icon={StickyNote} title={t('job.note.add')} onPress={() => setSheet('note')} />
          <ListItem
            icon={TriangleAlert}
            tone="accent"
            title={t('job.issue.report')}
            onPress={() => setSheet('issue')}
          />
        </ListGroup>
      )}
      <JobActivity job={job} />
      {/* Last, so that an upload does not move the controls under the mower's thumb. */}
      <SyncBanner isInset />

      {sheet === 'note' && <NoteSheet job={job} onClose={closeSheet} />}
      {sheet === 'issue' && (
        <IssueSheet
          job={job}
          draft={issueDraft}
          onClose={() => {
            closeSheet();
            navigation.setParams({ issueDraft: undefined });
          }}
        />
      )}
      {sheet === 'skip' && (
        <SkipSheet
          job={job}
          onClose={closeSheet}
          onSkipped={() => {
            closeSheet();
            showSnackbar({ text: t('job.skipped', { street: getStreetLine(job.yard.address) }) });
            navigation.goBack();
          }}
        />
      )}
      <ProofStepDialog proofStep={proofStep} onTakePhoto={camera.addPhoto} />
    </Screen>
  );
}
