import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { CodeInput, NewPasswordInput } from '@components/account/AccountInputs';
import { TextButton } from '@components/buttons/TextButton';
import { Card } from '@components/common/Card';
import { useApi } from '@hooks/useApi';
import { useNextField } from '@hooks/useNextField';
import { useSessionActions } from '@hooks/useSessionActions';
import { useSessionStatus } from '@hooks/useSessionStatus';
import { useSnackbar } from '@hooks/useSnackbar';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { resetToHome } from '@navigation/actions';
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
  const isSignedOut = useSessionStatus() === 'signedOut';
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
  const isTokenRefused = form.getError('token') !== undefined;
  const isTokenFromLink = linkToken !== '' && form.values.token === linkToken;

  return (
    <AuthScreen
      title={t('auth.reset.title')}
      subtitle={t('auth.otherPhonesSignOut')}
      action={{ label: t('auth.reset.action'), isBusy: form.isSubmitting, onPress: form.submit }}
      errorMessage={form.submitError}
    >
      <Card>
        {(!isTokenFromLink || isTokenRefused) && (
          <CodeInput {...form.getTextProps('token')} {...nextToPassword} />
        )}
        <NewPasswordInput
          {...form.getTextProps('password')}
          ref={passwordRef}
          label={t('auth.fields.newPassword')}
          onSubmitEditing={form.submit}
        />
      </Card>
      {isTokenRefused && isSignedOut && (
        <TextButton
          icon={Send}
          label={t('auth.reset.requestNewLink')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      )}
    </AuthScreen>
  );
}
