import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '@components/buttons/Button';
import { FormError } from '@components/feedback/FormError';
import { FormInput } from '@components/inputs/FormInput';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useSnackbar } from '@hooks/useSnackbar';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { useWrites } from '@hooks/useWrites';
import type { Job } from '@typings/api';
import { getStreetLine } from '@utils/format';
import { createJobTextSchema } from '@utils/jobRules';

type NoteSheetProps = { job: Job; onClose: () => void };

export function NoteSheet({ job, onClose }: NoteSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { addNote } = useWrites();
  const showSnackbar = useSnackbar();
  const form = useValidatedForm({
    initialValues: { text: '' },
    schema: v.object({ text: v.pipe(createJobTextSchema(t), v.nonEmpty(t('job.note.required'))) }),
    async onSubmit({ text }) {
      await addNote(job.id, text);
      onClose();
      showSnackbar({ text: t('job.note.saved') });
    },
  });

  return (
    <ModalSheet
      title={t('job.note.add')}
      subtitle={getStreetLine(job.yard.address)}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={
        <Button label={t('job.note.save')} isBusy={form.isSubmitting} onPress={form.submit} />
      }
    >
      <FormError message={form.submitError} />
      <FormInput
        multiline
        autoFocus
        label={t('job.note.label')}
        placeholder={t('job.note.placeholder')}
        {...form.getTextProps('text')}
      />
    </ModalSheet>
  );
}
