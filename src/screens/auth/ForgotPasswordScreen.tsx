import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { EmailInput } from '@components/account/AccountInputs';
import { TextButton } from '@components/buttons/TextButton';
import { Card } from '@components/common/Card';
import { EmptyState } from '@components/feedback/EmptyState';
import { useApi } from '@hooks/useApi';
import { useValidatedForm } from '@hooks/useValidatedForm';
import type { ScreenProps } from '@navigation/types';
import { requestPasswordReset } from '@services/auth.service';
import { createEmailSchema } from '@utils/accountSchemas';

import { AuthScreen } from './AuthScreen';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useValidatedForm({
    initialValues: { email: route.params?.email ?? '' },
    schema: v.object({ email: createEmailSchema(t) }),
    errorFields: { validation_failed: 'email' },
    async onSubmit({ email }) {
      await requestPasswordReset(api, email);
      setRecipient(email);
    },
  });
  const codeAction = {
    label: t('auth.forgot.haveCode'),
    icon: KeyRound,
    onPress: () => navigation.navigate('ResetPassword'),
  };

  if (recipient) {
    return (
      <AuthScreen title={t('auth.forgot.title')} action={codeAction}>
        <EmptyState
          icon={MailCheck}
          tone="success"
          title={t('auth.forgot.sentTitle')}
          message={t('auth.forgot.sentMessage', { email: recipient })}
        >
          <TextButton label={t('auth.forgot.sendAgain')} onPress={() => setRecipient(null)} />
        </EmptyState>
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title={t('auth.forgot.title')}
      subtitle={t('auth.forgot.subtitle')}
      action={{
        label: t('auth.forgot.action'),
        icon: Send,
        isBusy: form.isSubmitting,
        onPress: form.submit,
      }}
      errorMessage={form.submitError}
    >
      <Card>
        <EmailInput
          {...form.getTextProps('email')}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      </Card>
      <TextButton {...codeAction} />
    </AuthScreen>
  );
}
