import Info from 'lucide-react-native/icons/info';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { CodeInput } from '@components/account/AccountInputs';
import { Card } from '@components/common/Card';
import { Callout } from '@components/feedback/Callout';
import { useApi } from '@hooks/useApi';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { fetchInviteDetails } from '@services/auth.service';
import { createLinkTokenSchema } from '@utils/accountSchemas';

import { AuthScreen } from './AuthScreen';

type InviteCodeFormProps = { onFound: (token: string) => void };

export function InviteCodeForm({ onFound }: InviteCodeFormProps): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const form = useValidatedForm({
    initialValues: { token: '' },
    schema: v.object({ token: createLinkTokenSchema(t) }),
    errorFields: { invite_invalid: 'token', invite_expired: 'token', invite_used: 'token' },
    async onSubmit({ token }) {
      await fetchInviteDetails(api, token);
      onFound(token);
    },
  });

  return (
    <AuthScreen
      title={t('auth.invite.title')}
      subtitle={t('auth.invite.codeSubtitle')}
      action={{ label: t('auth.invite.continue'), isBusy: form.isSubmitting, onPress: form.submit }}
      errorMessage={form.submitError}
    >
      <Card>
        <CodeInput
          {...form.getTextProps('token')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      </Card>
      <Callout
        icon={Info}
        tone="primary"
        title={t('auth.invite.noInviteTitle')}
        message={t('auth.invite.noInviteMessage')}
      />
    </AuthScreen>
  );
}
