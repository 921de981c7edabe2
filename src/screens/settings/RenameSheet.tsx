import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import * as v from 'valibot';

import { FormSheet } from '@components/account/FormSheet';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { createNameSchema } from '@utils/accountSchemas';

type RenameSheetProps = {
  title: string;
  subtitle: string;
  input: (props: TextInputProps) => JSX.Element;
  currentName: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
};

export function RenameSheet({
  input: Input,
  currentName,
  onSave,
  ...sheet
}: RenameSheetProps): JSX.Element {
  const { t } = useTranslation();
  const form = useValidatedForm({
    initialValues: { name: currentName },
    schema: v.object({ name: createNameSchema(t) }),
    async onSubmit({ name }) {
      await onSave(name);
      sheet.onClose();
    },
  });
  return (
    <FormSheet {...sheet} form={form} submitLabel={t('common.save')}>
      <Input
        {...form.getTextProps('name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
