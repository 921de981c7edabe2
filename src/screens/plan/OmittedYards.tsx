import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { CardList } from '@components/lists/CardList';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { ReassignYardsSheet } from '@components/planning/ReassignYardsSheet';
import { useTeam } from '@hooks/useTeam';
import type { TeamMember, Yard } from '@typings/api';
import { getFirstName, getStreetLine } from '@utils/format';
import { MAX_STOPS_PER_ROUTE } from '@utils/routeDraft';
import type { OmissionReason, WeekPlan } from '@utils/weekPlan';

const REASON_ICONS = { inactive_mower: UserX, date_passed: CalendarX, route_full: TriangleAlert };
const NAMED_YARD_COUNT = 3;

/** One row for each reason that keeps due yards out of the plan. A row opens the full list. */
export function OmittedYards({ omittedYards }: Pick<WeekPlan, 'omittedYards'>): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openReason, setOpenReason] = useState<OmissionReason | null>(null);
  const [reassignedMember, setReassignedMember] = useState<TeamMember | null>(null);
  const { data: team = [] } = useTeam();
  if (omittedYards.length === 0) {
    return null;
  }

  const reasons = [...new Set(omittedYards.map(({ reason }) => reason))];
  const getYards = (reason: OmissionReason): Yard[] =>
    omittedYards.filter(entry => entry.reason === reason).map(({ yard }) => yard);
  const getTitle = (reason: OmissionReason): string =>
    t(`plan.week.omitted.${reason}.title`, { count: getYards(reason).length });
  const inactiveMembers = team.filter(({ id }) =>
    getYards('inactive_mower').some(yard => yard.schedule?.mowerId === id),
  );

  function listNames(yards: Yard[]): string {
    const names = yards
      .slice(0, NAMED_YARD_COUNT)
      .map(yard => yard.name)
      .join(', ');
    const otherCount = yards.length - NAMED_YARD_COUNT;
    return otherCount > 0 ? t('plan.week.namesAndMore', { names, otherCount }) : names;
  }

  return (
    <>
      <ListGroup>
        {reasons.map(reason => (
          <ListItem
            key={reason}
            isHighlighted
            icon={REASON_ICONS[reason]}
            tone="accent"
            title={getTitle(reason)}
            subtitle={listNames(getYards(reason))}
            onPress={() => setOpenReason(reason)}
          />
        ))}
      </ListGroup>
      {openReason && (
        <ModalSheet
          title={getTitle(openReason)}
          subtitle={t(`plan.week.omitted.${openReason}.advice`, { limit: MAX_STOPS_PER_ROUTE })}
          isScrollable={false}
          onClose={() => setOpenReason(null)}
          footer={
            openReason === 'inactive_mower' &&
            inactiveMembers.map((member, index) => (
              <Button
                key={member.id}
                variant={index === 0 ? 'primary' : 'secondary'}
                label={t('plan.reassign.action', { name: getFirstName(member.displayName) })}
                onPress={() => {
                  setOpenReason(null);
                  setReassignedMember(member);
                }}
              />
            ))
          }
        >
          <CardList
            items={getYards(openReason)}
            getKey={yard => yard.id}
            renderItem={yard => (
              <ListItem
                title={yard.name}
                subtitle={getStreetLine(yard.address)}
                onPress={() => {
                  setOpenReason(null);
                  navigation.navigate('YardForm', { yardId: yard.id });
                }}
              />
            )}
          />
        </ModalSheet>
      )}
      {reassignedMember && (
        <ReassignYardsSheet member={reassignedMember} onClose={() => setReassignedMember(null)} />
      )}
    </>
  );
}
