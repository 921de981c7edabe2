import MailCheck from 'lucide-react-native/icons/mail-check';
import Share from 'lucide-react-native/icons/share';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { TextButton } from '@components/buttons/TextButton';
import { AppText } from '@components/common/AppText';
import { Callout } from '@components/feedback/Callout';
import { FormError } from '@components/feedback/FormError';
import { Column } from '@components/layout/Stack';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDevice } from '@hooks/useDevice';
import { useSession } from '@hooks/useSession';
import type { Invite } from '@services/team.service';

type InviteSentSheetProps = { invite: Invite; onClose: () => void };

export function InviteSentSheet({ invite, onClose }: InviteSentSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { share } = useDevice();
  const { organization } = useSession();
  const sharing = useAsyncAction(
    () =>
      share.shareText({
        title: t('team.sent.share'),
        message: t('team.sent.shareMessage', {
          company: organization.name,
          url: invite.inviteUrl,
          lng: invite.language,
        }),
      }),
    { isErrorInline: true },
  );

  return (
    <ModalSheet
      title={t('team.sent.title')}
      onClose={onClose}
      footer={
        <Column gap="xs">
          <Button icon={Share} label={t('team.sent.share')} onPress={sharing.run} />
          <TextButton label={t('common.done')} onPress={onClose} />
        </Column>
      }
    >
      <Callout
        icon={MailCheck}
        tone="success"
        title={invite.email}
        message={t('team.sent.message')}
      />
      <AppText color="textSecondary">{t('team.sent.shareHint')}</AppText>
      <FormError message={sharing.errorMessage} />
    </ModalSheet>
  );
}
