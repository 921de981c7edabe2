import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@components/overlays/MenuSheet';
import { useSession } from '@hooks/useSession';
import type { TeamMember } from '@typings/api';

import { ACTION_STYLES, listMemberActions } from './memberActions';
import type { OpenTeamDialog } from './teamDialog';
import { useHasRegularYards } from './useHasRegularYards';

type MemberMenuProps = { member: TeamMember; onOpen: OpenTeamDialog };

export function MemberMenu({ member, onOpen }: MemberMenuProps): JSX.Element {
  const { t } = useTranslation();
  const { user } = useSession();
  const hasRegularYards = useHasRegularYards(member.id);
  return (
    <MenuSheet
      title={member.displayName}
      isTitleSingleLine={member.status === 'invited'}
      subtitle={member.status === 'invited' ? t('team.menu.notJoined') : member.email}
      actions={listMemberActions(member, { currentUserId: user.id, hasRegularYards }).map(
        action => ({
          ...ACTION_STYLES[action],
          title: t(`team.actions.${action}.label`),
          subtitle: t(`team.actions.${action}.hint`),
          onPress: () => onOpen({ kind: action, member }),
        }),
      )}
      onClose={() => onOpen(null)}
    />
  );
}
