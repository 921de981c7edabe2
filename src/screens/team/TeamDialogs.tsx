import type { JSX } from 'react';

import { ReassignYardsSheet } from '@components/planning/ReassignYardsSheet';

import { DeactivateModal } from './DeactivateModal';
import { InviteSentSheet } from './InviteSentSheet';
import { InviteSheet } from './InviteSheet';
import { MemberActionModal } from './MemberActionModal';
import { MemberMenu } from './MemberMenu';
import { MoveMemberJobs } from './MoveMemberJobs';
import type { OpenTeamDialog, TeamDialog } from './teamDialog';

type TeamDialogsProps = { dialog: TeamDialog; onOpen: OpenTeamDialog };

export function TeamDialogs({ dialog, onOpen }: TeamDialogsProps): JSX.Element {
  const closeDialog = (): void => onOpen(null);
  switch (dialog.kind) {
    case 'invite':
      return (
        <InviteSheet
          onSent={invite => onOpen({ kind: 'inviteSent', invite })}
          onClose={closeDialog}
        />
      );
    case 'inviteSent':
      return <InviteSentSheet invite={dialog.invite} onClose={closeDialog} />;
    case 'menu':
      return <MemberMenu member={dialog.member} onOpen={onOpen} />;
    case 'deactivate':
      return <DeactivateModal member={dialog.member} onOpen={onOpen} />;
    case 'moveJobs':
      return <MoveMemberJobs member={dialog.member} onOpen={onOpen} />;
    case 'reassignYards':
      return <ReassignYardsSheet member={dialog.member} onClose={closeDialog} />;
    default:
      return <MemberActionModal action={dialog.kind} member={dialog.member} onOpen={onOpen} />;
  }
}
