import Info from 'lucide-react-native/icons/info';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Store from 'lucide-react-native/icons/store';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { EmailInput, PasswordInput } from '@components/account/AccountInputs';
import { Button } from '@components/buttons/Button';
import { TextButton } from '@components/buttons/TextButton';
import { Card } from '@components/common/Card';
import { Callout } from '@components/feedback/Callout';
import { FormError } from '@components/feedback/FormError';
import { Screen } from '@components/layout/Screen';
import { Column, Row } from '@components/layout/Stack';
import { useApi } from '@hooks/useApi';
import { useNextField } from '@hooks/useNextField';
import { useSessionActions } from '@hooks/useSessionActions';
import { useSignOutReason } from '@hooks/useSignOutReason';
import { useValidatedForm } from '@hooks/useValidatedForm';
import type { ScreenProps } from '@navigation/types';
import { signIn } from '@services/auth.service';
import { createEmailSchema, createPasswordSchema } from '@utils/accountSchemas';

import { Brand } from './Brand';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const { startSession } = useSessionActions();
  const signOutReason = useSignOutReason();
  const [passwordRef, nextToPassword] = useNextField();
  const form = useValidatedForm({
    initialValues: { email: '', password: '' },
    schema: v.object({ email: createEmailSchema(t), password: createPasswordSchema(t) }),
    errorFields: { invalid_credentials: 'password', validation_failed: 'email' },
    onSubmit: async credentials => startSession(await signIn(api, credentials)),
  });

  return (
    <Screen isDark>
      <Column isFlexible justify="center" gap="xl">
        <Brand />

        <Card variant="raised">
          {signOutReason && !form.submitError && (
            <Callout icon={Info} tone="accent" title={t(`errors.${signOutReason}`)} />
          )}
          <EmailInput {...form.getTextProps('email')} {...nextToPassword} />
          <Column gap="none">
            <PasswordInput
              {...form.getTextProps('password')}
              ref={passwordRef}
              onSubmitEditing={form.submit}
            />
            <Row justify="flex-end">
              <TextButton
                label={t('auth.signIn.forgotPassword')}
                onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
              />
            </Row>
            <Column>
              <FormError message={form.submitError} />
              <Button
                label={t('auth.signIn.action')}
                isBusy={form.isSubmitting}
                onPress={form.submit}
              />
            </Column>
          </Column>
        </Card>

        <Column gap="sm">
          <Button
            variant="onDark"
            icon={MailOpen}
            label={t('auth.haveInvite')}
            onPress={() => navigation.navigate('AcceptInvite')}
          />
          <Button
            variant="onDark"
            icon={Store}
            label={t('auth.signIn.signUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </Column>
      </Column>
    </Screen>
  );
}
