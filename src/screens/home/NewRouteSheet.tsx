import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/common/Avatar';
import { QueryContent } from '@components/feedback/QueryContent';
import { ListSkeleton } from '@components/feedback/Skeleton';
import { FieldFrame } from '@components/inputs/FieldFrame';
import { SelectField } from '@components/inputs/SelectField';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useActiveMembers } from '@hooks/useActiveMembers';
import { useDevice } from '@hooks/useDevice';
import { useFormatters } from '@hooks/useFormatters';
import { useRoutes } from '@hooks/useRoutes';
import { useSession } from '@hooks/useSession';
import { useTeam } from '@hooks/useTeam';
import type { IsoDate } from '@utils/dates';
import { capitalizeText, joinDetails } from '@utils/format';
import { findRoute } from '@utils/routeDraft';

type NewRouteSheetProps = {
  date: IsoDate;
  onSelectDate: (date: IsoDate) => void;
  onClose: () => void;
};

/** Asks for the date and the mower, which identify a route, and opens Route Editor. */
export function NewRouteSheet({ date, onSelectDate, onClose }: NewRouteSheetProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDevice();
  const { user } = useSession();
  const membersQuery = useActiveMembers();
  const hasOpenInvite = useTeam().data?.some(member => member.status === 'invited');
  const { data: routes } = useRoutes(date, date);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function describeWorkload(mowerId: string): string | undefined {
    const stopCount = routes && findRoute(routes, mowerId, date)?.jobs.length;
    return stopCount
      ? t('home.newRoute.hasStops', { count: stopCount })
      : routes && t('home.newRoute.isFree');
  }

  return (
    <ModalSheet title={t('home.newRoute.title')} onClose={onClose}>
      <SelectField
        label={t('home.newRoute.date')}
        icon={Calendar}
        value={capitalizeText(formatDate(date, 'long'))}
        onPress={() => setIsPickerOpen(true)}
      />
      <QueryContent query={membersQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {members => (
          <FieldFrame
            label={t('home.newRoute.mower')}
            hint={members.length === 1 || hasOpenInvite ? t('home.newRoute.inviteHint') : undefined}
          >
            <ListGroup>
              {members.map(({ id, displayName }) => (
                <ListItem
                  key={id}
                  leading={<Avatar name={displayName} />}
                  title={displayName}
                  subtitle={joinDetails(
                    id === user.id && t('home.newRoute.you'),
                    describeWorkload(id),
                  )}
                  onPress={() => {
                    onClose();
                    navigation.navigate('RouteEditor', { mowerId: id, date });
                  }}
                />
              ))}
            </ListGroup>
          </FieldFrame>
        )}
      </QueryContent>
      {isPickerOpen && (
        <DatePicker
          value={date}
          onConfirm={newDate => {
            setIsPickerOpen(false);
            onSelectDate(newDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </ModalSheet>
  );
}
