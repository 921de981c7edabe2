import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { CodeInput, NewPasswordInput } from '@components/account/AccountInputs';
import { Card } from '@components/common/Card';
import { EmptyState } from '@components/feedback/EmptyState';
import { useApi } from '@hooks/useApi';
import { useNextField } from '@hooks/useNextField';
import { useSessionActions } from '@hooks/useSessionActions';
import { useSessionStatus } from '@hooks/useSessionStatus';
import { useSnackbar } from '@hooks/useSnackbar';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { goBackOrHome, resetToHome } from '@navigation/actions';
import type { ScreenProps } from '@navigation/types';
import { resetPassword } from '@services/auth.service';
import { createLinkTokenSchema, createNewPasswordSchema } from '@utils/accountSchemas';

import { AuthScreen } from './AuthScreen';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): JSX.Element {
  // The key restarts the form when a newer link is opened over it.
  return <ResetPasswordForm key={route.params?.token} linkToken={route.params?.token} />;
}

function ResetPasswordForm({ linkToken = '' }: { linkToken?: string }): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { startSession } = useSessionActions();
  const [passwordRef, nextToPassword] = useNextField();
  const form = useValidatedForm({
    initialValues: { token: linkToken, password: '' },
    schema: v.object({ token: createLinkTokenSchema(t), password: createNewPasswordSchema(t) }),
    errorFields: { reset_link_invalid: 'token' },
    async onSubmit(fields) {
      await startSession(await resetPassword(api, fields));
      navigation.dispatch(resetToHome);
      showSnackbar({ text: t('auth.passwordChanged') });
    },
  });
  const tokenError = form.getError('token');

  if (linkToken && tokenError) {
    return <UnusableResetLink />;
  }
  return (
    <AuthScreen
      title={t('auth.reset.title')}
      subtitle={t('auth.otherPhonesSignOut')}
      action={{ label: t('auth.reset.action'), isBusy: form.isSubmitting, onPress: form.submit }}
      errorMessage={form.submitError}
    >
      <Card>
        {!linkToken && <CodeInput {...form.getTextProps('token')} {...nextToPassword} />}
        <NewPasswordInput
          {...form.getTextProps('password')}
          ref={passwordRef}
          label={t('auth.fields.newPassword')}
          onSubmitEditing={form.submit}
        />
      </Card>
    </AuthScreen>
  );
}

function UnusableResetLink(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action =
    useSessionStatus() === 'signedOut'
      ? {
          label: t('auth.reset.requestNewLink'),
          onPress: () => navigation.navigate('ForgotPassword'),
        }
      : { label: t('auth.backToApp'), onPress: () => navigation.dispatch(goBackOrHome) };
  return (
    <AuthScreen title={t('auth.reset.title')} action={action}>
      <EmptyState
        icon={Hourglass}
        tone="accent"
        title={t('auth.reset.unusableTitle')}
        message={t('auth.reset.unusableMessage')}
      />
    </AuthScreen>
  );
}
