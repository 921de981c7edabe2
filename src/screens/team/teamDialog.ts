import type { Invite } from '@services/team.service';
import type { TeamMember } from '@typings/api';

export type MemberAction =
  | 'resend'
  | 'revoke'
  | 'promote'
  | 'demote'
  | 'reactivate'
  | 'deactivate'
  | 'moveJobs'
  | 'reassignYards';

/** The one sheet or dialog that is open over Team. */
export type TeamDialog =
  | { kind: 'invite' }
  | { kind: 'inviteSent'; invite: Invite }
  | { kind: 'menu' | MemberAction; member: TeamMember };

export type OpenTeamDialog = (dialog: TeamDialog | null) => void;
