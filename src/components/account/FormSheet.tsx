import type { JSX, ReactNode } from 'react';

import { Button } from '@components/buttons/Button';
import type { IconComponent } from '@components/common/Icon';
import { FormError } from '@components/feedback/FormError';
import { ModalSheet } from '@components/overlays/ModalSheet';
import type { ValidatedForm } from '@hooks/useValidatedForm';

type FormSheetProps = {
  title: string;
  subtitle?: string;
  form: Pick<ValidatedForm<unknown>, 'submit' | 'isDirty' | 'isSubmitting' | 'submitError'>;
  submitLabel: string;
  submitIcon?: IconComponent;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a form's fields, its submit button and its failure. */
export function FormSheet({
  form,
  submitLabel,
  submitIcon,
  children,
  ...sheet
}: FormSheetProps): JSX.Element {
  return (
    <ModalSheet
      {...sheet}
      hasUnsavedChanges={form.isDirty}
      footer={
        <>
          <FormError message={form.submitError} />
          <Button
            icon={submitIcon}
            label={submitLabel}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
    </ModalSheet>
  );
}
