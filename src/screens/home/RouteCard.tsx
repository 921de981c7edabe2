import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import UserX from 'lucide-react-native/icons/user-x';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { Avatar } from '@components/common/Avatar';
import { Card } from '@components/common/Card';
import { StatusTag } from '@components/common/StatusTag';
import { IssueTag } from '@components/jobs/IssueTag';
import { RouteProgressBar } from '@components/jobs/RouteProgressBar';
import { Column, Row } from '@components/layout/Stack';
import { useFormatters } from '@hooks/useFormatters';
import { useNow } from '@hooks/useNow';
import { useSession } from '@hooks/useSession';
import type { Route, TeamMember } from '@typings/api';
import { getMinutesBetween } from '@utils/dates';
import { getStreetLine, joinDetails } from '@utils/format';
import { listOpenIssues } from '@utils/reviewReasons';
import { countJobs, findNextJob } from '@utils/routeProgress';

type RouteCardProps = { route: Route; member: TeamMember | undefined };

export const RouteCard = memo(function RouteCardView({
  route,
  member,
}: RouteCardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMinutes, formatTimeAgo } = useFormatters();
  const { user } = useSession();
  const now = useNow();
  const { mowerId, mowerName, date, jobs } = route;
  const counts = countJobs(jobs);
  const openIssues = jobs.flatMap(listOpenIssues);
  const issueTypes = [...new Set(openIssues.map(issue => issue.type))];
  const isDeactivated = member?.status === 'deactivated';

  function describeActivity(): string {
    const job = findNextJob(jobs);
    if (!job) {
      return t('home.route.finished');
    }
    const street = getStreetLine(job.yard.address);
    if (job.status === 'in_progress') {
      const minutes = getMinutesBetween(job.startedAt, now);
      return joinDetails(
        t('home.route.at', { street }),
        minutes !== null && formatMinutes(minutes),
      );
    }
    return t(counts.remaining === counts.total ? 'home.route.first' : 'home.route.next', {
      street,
    });
  }

  function describeLastSync({ id, lastSyncedAt }: TeamMember): string {
    if (id === user.id) {
      return t('home.route.own');
    }
    return lastSyncedAt
      ? t('home.route.synced', { time: formatTimeAgo(lastSyncedAt, now) })
      : t('home.route.neverSynced');
  }

  return (
    <Card testID="route-card" onPress={() => navigation.navigate('RouteEditor', { mowerId, date })}>
      <Row>
        <Avatar name={mowerName} isMuted={isDeactivated} />
        <Column gap="xxs" isFlexible>
          <AppText variant="row">{mowerName}</AppText>
          <AppText variant="meta" color="textSecondary">
            {describeActivity()}
          </AppText>
        </Column>
        <AppText variant="header">
          {counts.completed}
          <AppText variant="meta" color="textSecondary">{`/${counts.total}`}</AppText>
        </AppText>
      </Row>
      <RouteProgressBar counts={counts} />
      <Row gap="sm" isWrapping>
        {isDeactivated && (
          <StatusTag icon={UserX} tone="accent" label={t('home.route.deactivated')} />
        )}
        {issueTypes.map(type => (
          <IssueTag
            key={type}
            type={type}
            count={openIssues.filter(issue => issue.type === type).length}
          />
        ))}
        {counts.flagged > 0 && (
          <StatusTag
            icon={Flag}
            tone="danger"
            label={t('home.flagged', { count: counts.flagged })}
          />
        )}
        {counts.skipped > 0 && (
          <StatusTag
            icon={SkipForward}
            tone="neutral"
            label={t('home.skipped', { count: counts.skipped })}
          />
        )}
        {member && (
          <AppText variant="caption" color="textSecondary">
            {describeLastSync(member)}
          </AppText>
        )}
      </Row>
    </Card>
  );
});
