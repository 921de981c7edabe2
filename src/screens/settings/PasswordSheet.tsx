import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { NewPasswordInput, PasswordInput } from '@components/account/AccountInputs';
import { FormSheet } from '@components/account/FormSheet';
import { useApi } from '@hooks/useApi';
import { useNextField } from '@hooks/useNextField';
import { useSnackbar } from '@hooks/useSnackbar';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { changePassword } from '@services/auth.service';
import { createNewPasswordSchema, createPasswordSchema } from '@utils/accountSchemas';

type PasswordSheetProps = { onClose: () => void };

export function PasswordSheet({ onClose }: PasswordSheetProps): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const showSnackbar = useSnackbar();
  const [newPasswordRef, nextToNewPassword] = useNextField();
  const form = useValidatedForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: v.object({
      currentPassword: createPasswordSchema(t),
      newPassword: createNewPasswordSchema(t),
    }),
    errorFields: { wrong_password: 'currentPassword' },
    async onSubmit(fields) {
      await changePassword(api, fields);
      onClose();
      showSnackbar({ text: t('auth.passwordChanged') });
    },
  });

  return (
    <FormSheet
      title={t('settings.password.title')}
      subtitle={t('auth.otherPhonesSignOut')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <PasswordInput
        {...form.getTextProps('currentPassword')}
        {...nextToNewPassword}
        label={t('settings.password.current')}
      />
      <NewPasswordInput
        {...form.getTextProps('newPassword')}
        ref={newPasswordRef}
        label={t('auth.fields.newPassword')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
