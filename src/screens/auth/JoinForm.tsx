import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { EmailInput, NameInput, NewPasswordInput } from '@components/account/AccountInputs';
import { Card } from '@components/common/Card';
import { Skeleton } from '@components/feedback/Skeleton';
import { Column } from '@components/layout/Stack';
import { useApi } from '@hooks/useApi';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useNextField } from '@hooks/useNextField';
import { useSessionActions } from '@hooks/useSessionActions';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { resetToHome } from '@navigation/actions';
import { acceptInvite } from '@services/auth.service';
import type { Schemas } from '@typings/api';
import { createNameSchema, createNewPasswordSchema } from '@utils/accountSchemas';

import { AuthScreen } from './AuthScreen';

type JoinFormProps = { invite: Schemas['InviteDetails']; token: string };

export function JoinForm({ invite, token }: JoinFormProps): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const { startSession } = useSessionActions();
  const [passwordRef, nextToPassword] = useNextField();
  const form = useValidatedForm({
    initialValues: { displayName: '', password: '' },
    schema: v.object({ displayName: createNameSchema(t), password: createNewPasswordSchema(t) }),
    async onSubmit(fields) {
      await startSession(await acceptInvite(api, { ...fields, token }));
      navigation.dispatch(resetToHome);
    },
  });
  const { discardModal } = useDiscardGuard(form.isDirty && !form.isSubmitting);

  return (
    <AuthScreen
      title={t('auth.invite.joinTitle', { company: invite.organizationName })}
      subtitle={t('auth.invite.joinSubtitle')}
      action={{ label: t('auth.invite.join'), isBusy: form.isSubmitting, onPress: form.submit }}
      errorMessage={form.submitError}
    >
      <Card>
        <EmailInput readOnly value={invite.email} hint={t('auth.invite.emailHint')} />
        <NameInput {...form.getTextProps('displayName')} {...nextToPassword} />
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

export function JoinFormSkeleton(): JSX.Element {
  return (
    <Card>
      {['email', 'name', 'password'].map(field => (
        <Column key={field} gap="sm">
          <Skeleton height={14} width="30%" />
          <Skeleton height={52} />
        </Column>
      ))}
    </Card>
  );
}
