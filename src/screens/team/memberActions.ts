import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import MailX from 'lucide-react-native/icons/mail-x';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import type { IconComponent } from '@components/common/Icon';
import type { TeamMember } from '@typings/api';

import type { MemberAction } from './teamDialog';

export const ACTION_STYLES: Record<MemberAction, { icon: IconComponent; tone?: 'danger' }> = {
  resend: { icon: Send },
  revoke: { icon: MailX, tone: 'danger' },
  promote: { icon: ShieldCheck },
  demote: { icon: UserRound },
  reactivate: { icon: UserRoundCheck },
  deactivate: { icon: UserRoundX, tone: 'danger' },
  moveJobs: { icon: ArrowRightLeft },
  reassignYards: { icon: Repeat },
};

export function listMemberActions(
  member: TeamMember,
  { currentUserId, hasRegularYards }: { currentUserId: string; hasRegularYards: boolean },
): MemberAction[] {
  if (member.status === 'invited') {
    return ['resend', 'revoke'];
  }
  const workActions: MemberAction[] = hasRegularYards
    ? ['moveJobs', 'reassignYards']
    : ['moveJobs'];
  if (member.status === 'deactivated') {
    return ['reactivate', ...workActions];
  }
  const roleAction = member.role === 'admin' ? 'demote' : 'promote';
  return member.id === currentUserId ? [roleAction] : [roleAction, ...workActions, 'deactivate'];
}

/** The last active admin can be neither demoted nor deactivated, so has no actions. */
export function isLastAdmin(member: TeamMember, members: TeamMember[]): boolean {
  const admins = members.filter(({ role, status }) => role === 'admin' && status === 'active');
  return admins.length === 1 && admins.includes(member);
}
