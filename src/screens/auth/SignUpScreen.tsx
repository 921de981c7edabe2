import MailOpen from 'lucide-react-native/icons/mail-open';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import {
  CompanyNameInput,
  EmailInput,
  NameInput,
  NewPasswordInput,
} from '@components/account/AccountInputs';
import { Card } from '@components/common/Card';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { useApi } from '@hooks/useApi';
import { useDevice } from '@hooks/useDevice';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useNextField } from '@hooks/useNextField';
import { useSessionActions } from '@hooks/useSessionActions';
import { useValidatedForm } from '@hooks/useValidatedForm';
import type { ScreenProps } from '@navigation/types';
import { signUp } from '@services/auth.service';
import {
  createEmailSchema,
  createNameSchema,
  createNewPasswordSchema,
} from '@utils/accountSchemas';

import { AuthScreen } from './AuthScreen';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const { locale } = useDevice();
  const { startSession } = useSessionActions();
  const [nameRef, nextToName] = useNextField();
  const [emailRef, nextToEmail] = useNextField();
  const [passwordRef, nextToPassword] = useNextField();
  const form = useValidatedForm({
    initialValues: { organizationName: '', displayName: '', email: '', password: '' },
    schema: v.object({
      organizationName: createNameSchema(t),
      displayName: createNameSchema(t),
      email: createEmailSchema(t),
      password: createNewPasswordSchema(t),
    }),
    errorFields: { email_in_use: 'email', validation_failed: 'email' },
    onSubmit: async fields =>
      startSession(await signUp(api, { ...fields, timeZone: locale.getTimeZone() })),
  });
  const { discardModal } = useDiscardGuard(form.isDirty);

  return (
    <AuthScreen
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      action={{ label: t('auth.signUp.action'), isBusy: form.isSubmitting, onPress: form.submit }}
      errorMessage={form.submitError}
    >
      <ListGroup>
        <ListItem
          icon={MailOpen}
          tone="accent"
          title={t('auth.haveInvite')}
          subtitle={t('auth.signUp.inviteHint')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
      </ListGroup>
      <Card>
        <CompanyNameInput {...form.getTextProps('organizationName')} {...nextToName} />
        <NameInput {...form.getTextProps('displayName')} ref={nameRef} {...nextToEmail} />
        <EmailInput {...form.getTextProps('email')} ref={emailRef} {...nextToPassword} />
        <NewPasswordInput
          {...form.getTextProps('password')}
          ref={passwordRef}
          onSubmitEditing={form.submit}
        />
      </Card>
      {discardModal}
    </AuthScreen>
  );
}
