import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { Avatar } from '@components/common/Avatar';
import { StatusTag } from '@components/common/StatusTag';
import { Row } from '@components/layout/Stack';
import { ListItem } from '@components/lists/ListItem';
import { useFormatters } from '@hooks/useFormatters';
import { useNow } from '@hooks/useNow';
import { useSession } from '@hooks/useSession';
import type { TeamMember } from '@typings/api';
import { getDateInZone } from '@utils/dates';
import { joinDetails } from '@utils/format';

type MemberRowProps = { member: TeamMember; isCurrentUser: boolean; onPress?: () => void };

const STATUS_TAGS = {
  active: { icon: Check, tone: 'success' },
  invited: { icon: Send, tone: 'accent' },
  expired: { icon: Hourglass, tone: 'neutral' },
  deactivated: { icon: Ban, tone: 'neutral' },
} as const;

export function MemberRow({ member, isCurrentUser, onPress }: MemberRowProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate, formatTimeAgo } = useFormatters();
  const { timeZone } = useSession().organization;
  const now = useNow();
  const { displayName, inviteExpiresAt, lastSyncedAt } = member;
  const status = inviteExpiresAt && Date.parse(inviteExpiresAt) <= now ? 'expired' : member.status;

  function describeActivity(): string {
    if (inviteExpiresAt) {
      const date = formatDate(getDateInZone(inviteExpiresAt, timeZone), 'short');
      return status === 'expired' ? t('team.row.needsResend') : t('team.row.expiresOn', { date });
    }
    if (isCurrentUser) {
      return t('team.row.you');
    }
    return lastSyncedAt
      ? t('team.row.synced', { time: formatTimeAgo(lastSyncedAt, now) })
      : t('team.row.neverSynced');
  }

  return (
    <ListItem
      title={displayName}
      isTitleSingleLine={member.status === 'invited'}
      icon={Mail}
      tone="accent"
      leading={
        inviteExpiresAt ? undefined : (
          <Avatar name={displayName} isMuted={status === 'deactivated'} />
        )
      }
      onPress={onPress}
    >
      <Row gap="sm" isWrapping>
        <StatusTag {...STATUS_TAGS[status]} label={t(`team.status.${status}`)} />
        <AppText variant="meta" color="textSecondary">
          {joinDetails(t(`team.roles.${member.role}`), describeActivity())}
        </AppText>
      </Row>
    </ListItem>
  );
}
