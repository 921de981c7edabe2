import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { SectionHeading } from '@components/common/SectionHeading';
import { ListGroup } from '@components/lists/ListGroup';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useSelection } from '@hooks/useSelection';
import type { Job } from '@typings/api';

import { JobOptionRow } from './JobOptionRow';

type SelectJobsSheetProps = {
  jobs: Job[];
  onContinue: (selectedJobs: Job[]) => void;
  onClose: () => void;
};

export function SelectJobsSheet({ jobs, onContinue, onClose }: SelectJobsSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  const selectedJobs = jobs.filter(job => selectedIds.includes(job.id));
  const isEveryJobSelected = selectedJobs.length === jobs.length;

  return (
    <ModalSheet
      title={t('route.select.title')}
      onClose={onClose}
      footer={
        <Button
          label={
            selectedJobs.length > 0
              ? t('route.select.continue', { count: selectedJobs.length })
              : t('route.select.prompt')
          }
          isDisabled={selectedJobs.length === 0}
          onPress={() => onContinue(selectedJobs)}
        />
      }
    >
      <SectionHeading
        title={t('route.select.unstarted')}
        count={jobs.length}
        action={{
          label: t(isEveryJobSelected ? 'route.select.none' : 'route.select.all'),
          onPress: () => setSelectedIds(isEveryJobSelected ? [] : jobs.map(job => job.id)),
        }}
      />
      <ListGroup>
        {jobs.map(job => (
          <JobOptionRow
            key={job.id}
            job={job}
            isSelected={selectedIds.includes(job.id)}
            onToggle={toggleId}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
