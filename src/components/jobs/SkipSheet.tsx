import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '@components/buttons/Button';
import { FormError } from '@components/feedback/FormError';
import { ChoiceField } from '@components/inputs/ChoiceField';
import { FormInput } from '@components/inputs/FormInput';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { useWrites } from '@hooks/useWrites';
import type { Job } from '@typings/api';
import { getStreetLine } from '@utils/format';
import { createJobTextSchema } from '@utils/jobRules';
import { listSkipPresets } from '@utils/skipReasons';

type SkipSheetProps = { job: Job; onClose: () => void; onSkipped: () => void };

export function SkipSheet({ job, onClose, onSkipped }: SkipSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { skipJob } = useWrites();
  const presets = listSkipPresets(t);
  const form = useValidatedForm({
    initialValues: { reason: '' },
    schema: v.object({
      reason: v.pipe(createJobTextSchema(t), v.nonEmpty(t('job.skip.reasonRequired'))),
    }),
    async onSubmit({ reason }) {
      await skipJob(job.id, reason);
      onSkipped();
    },
  });
  const isPreset = presets.some(preset => preset === form.values.reason);

  return (
    <ModalSheet
      title={t('job.skip.title')}
      subtitle={getStreetLine(job.yard.address)}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty && !isPreset}
      footer={
        <Button
          icon={SkipForward}
          label={t('job.skip.confirm')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <FormError message={form.submitError} />
      <ChoiceField<string>
        label={t('job.skip.presetLabel')}
        options={presets.map(preset => ({ value: preset, label: preset }))}
        value={form.values.reason}
        onChange={reason => form.setValue('reason', reason)}
      />
      <FormInput
        label={t('job.skip.reasonLabel')}
        placeholder={t('job.skip.reasonPlaceholder')}
        {...form.getTextProps('reason')}
      />
    </ModalSheet>
  );
}
