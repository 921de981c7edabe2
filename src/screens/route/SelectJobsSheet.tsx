import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { SectionHeading } from '@components/common/SectionHeading';
import { StopNumber } from '@components/jobs/StopNumber';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ModalSheet } from '@components/overlays/ModalSheet';
import type { Job } from '@typings/api';
import { getStreetLine } from '@utils/format';

import { useSelection } from './useSelection';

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
          <ListItem
            key={job.id}
            leading={<StopNumber sequence={job.sequence} />}
            title={job.yard.name}
            subtitle={getStreetLine(job.yard.address)}
            selection={{ role: 'checkbox', isSelected: selectedIds.includes(job.id) }}
            onPress={() => toggleId(job.id)}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
