import Send from 'lucide-react-native/icons/send';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { EmailInput } from '@components/account/AccountInputs';
import { FormSheet } from '@components/account/FormSheet';
import { ChoiceField } from '@components/inputs/ChoiceField';
import { useApi } from '@hooks/useApi';
import { useTeam } from '@hooks/useTeam';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { LANGUAGES, resolveLanguage } from '@locales/i18n';
import { createInvite, type Invite } from '@services/team.service';
import { createEmailSchema } from '@utils/accountSchemas';

type InviteSheetProps = { onSent: (invite: Invite) => void; onClose: () => void };

export function InviteSheet({ onSent, onClose }: InviteSheetProps): JSX.Element {
  const { t, i18n } = useTranslation();
  const api = useApi();
  const { refetch } = useTeam();
  const form = useValidatedForm({
    initialValues: { email: '', language: resolveLanguage(i18n.language) },
    schema: v.object({ email: createEmailSchema(t), language: v.picklist(LANGUAGES) }),
    errorFields: { already_member: 'email', already_invited: 'email', validation_failed: 'email' },
    async onSubmit(fields) {
      const invite = await createInvite(api, fields);
      await refetch();
      onSent(invite);
    },
  });

  return (
    <FormSheet
      title={t('team.invite.title')}
      subtitle={t('team.invite.subtitle')}
      form={form}
      submitLabel={t('team.invite.send')}
      submitIcon={Send}
      onClose={onClose}
    >
      <EmailInput
        {...form.getTextProps('email')}
        autoFocus
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <ChoiceField
        label={t('team.invite.language')}
        options={LANGUAGES.map(value => ({ value, label: t(`settings.language.${value}`) }))}
        value={form.values.language}
        onChange={language => form.setValue('language', language)}
      />
    </FormSheet>
  );
}
