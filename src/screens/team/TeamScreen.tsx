import { useFocusEffect } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { SectionHeading } from '@components/common/SectionHeading';
import { EmptyState } from '@components/feedback/EmptyState';
import { QueryContent } from '@components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@components/feedback/Skeleton';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { Column } from '@components/layout/Stack';
import { ListGroup } from '@components/lists/ListGroup';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { useSession } from '@hooks/useSession';
import { useTeam } from '@hooks/useTeam';
import type { TeamMember } from '@typings/api';

import { isLastAdmin } from './memberActions';
import { MemberRow } from './MemberRow';
import type { TeamDialog } from './teamDialog';
import { TeamDialogs } from './TeamDialogs';

const STATUS_ORDER = ['active', 'invited', 'deactivated'] as const;

const SKELETON = (
  <>
    <Skeleton height={20} width={96} />
    <ListSkeleton rowCount={4} />
  </>
);

export function TeamScreen(): JSX.Element {
  const { t } = useTranslation();
  const { user, organization } = useSession();
  const isNarrow = useIsNarrow();
  const team = useTeam();
  const { refetch } = team;
  const [dialog, setDialog] = useState<TeamDialog | null>(null);

  useFocusEffect(
    useCallback(() => {
      void refetch();
    }, [refetch]),
  );

  function renderGroup(status: TeamMember['status'], allMembers: TeamMember[]): JSX.Element | null {
    const members = allMembers.filter(member => member.status === status);
    return members.length === 0 ? null : (
      <Column key={status} gap="sm">
        <SectionHeading title={t(`team.groups.${status}`)} count={members.length} />
        <ListGroup>
          {members.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              isCurrentUser={member.id === user.id}
              onPress={
                isLastAdmin(member, allMembers)
                  ? undefined
                  : () => setDialog({ kind: 'menu', member })
              }
            />
          ))}
        </ListGroup>
      </Column>
    );
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('common.tabs.team')} subtitle={organization.name} />
          <SyncBanner />
        </>
      }
      footer={
        <Button
          icon={UserRoundPlus}
          label={t('team.invite.title')}
          onPress={() => setDialog({ kind: 'invite' })}
        />
      }
      onRefresh={refetch}
    >
      <QueryContent query={team} skeleton={SKELETON}>
        {members => (
          <>
            {STATUS_ORDER.map(status => renderGroup(status, members))}
            {members.length === 1 && (
              <EmptyState
                isCompact={isNarrow}
                icon={UsersRound}
                title={t('team.empty.title')}
                message={t('team.empty.message')}
              />
            )}
          </>
        )}
      </QueryContent>
      {dialog && <TeamDialogs dialog={dialog} onOpen={setDialog} />}
    </Screen>
  );
}
