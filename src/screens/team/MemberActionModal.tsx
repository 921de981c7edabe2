import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { FormError } from '@components/feedback/FormError';
import { ConfirmModal } from '@components/overlays/ConfirmModal';
import { useApi } from '@hooks/useApi';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useSession } from '@hooks/useSession';
import { useSessionActions } from '@hooks/useSessionActions';
import { useSnackbar } from '@hooks/useSnackbar';
import { useTeam } from '@hooks/useTeam';
import { resendInvite, revokeInvite, updateMember } from '@services/team.service';
import type { TeamMember } from '@typings/api';

import { ACTION_STYLES } from './memberActions';
import type { MemberAction, OpenTeamDialog } from './teamDialog';

type MemberActionModalProps = {
  action: Exclude<MemberAction, 'deactivate' | 'moveJobs' | 'reassignYards'>;
  member: TeamMember;
  onOpen: OpenTeamDialog;
};

const MEMBER_CHANGES = {
  promote: { role: 'admin' },
  demote: { role: 'mower' },
  reactivate: { status: 'active' },
} as const;

/** Confirms one action on a member or invite, sends it, and shows its failure. */
export function MemberActionModal({ action, member, onOpen }: MemberActionModalProps): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const showSnackbar = useSnackbar();
  const { user } = useSession();
  const { updateSession } = useSessionActions();
  const { refetch } = useTeam();
  const name = member.displayName;

  async function sendAction(): Promise<void> {
    if (action === 'resend') {
      const invite = await resendInvite(api, member.id);
      await refetch();
      onOpen({ kind: 'inviteSent', invite });
      return;
    }
    await (action === 'revoke'
      ? revokeInvite(api, member.id)
      : updateMember(api, member.id, MEMBER_CHANGES[action]));
    const isSteppingDown = action === 'demote' && member.id === user.id;
    await (isSteppingDown ? updateSession({ user: { ...user, role: 'mower' } }) : refetch());
    onOpen(null);
    showSnackbar({ text: t(`team.actions.${action}.done`, { name }) });
  }
  const request = useAsyncAction(sendAction, { isErrorInline: true });

  return (
    <ConfirmModal
      icon={ACTION_STYLES[action].icon}
      isDestructive={ACTION_STYLES[action].tone === 'danger'}
      title={t(`team.actions.${action}.title`, { name })}
      message={t(`team.actions.${action}.message`, { name })}
      confirm={{
        label: t(`team.actions.${action}.label`),
        onPress: request.run,
        isBusy: request.isRunning,
      }}
      onCancel={() => onOpen(null)}
    >
      <FormError message={request.errorMessage} />
    </ConfirmModal>
  );
}
