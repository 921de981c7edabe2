import { useNavigation } from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { SectionHeading } from '@components/common/SectionHeading';
import { EmptyState } from '@components/feedback/EmptyState';
import { QueryContent } from '@components/feedback/QueryContent';
import { SearchInput } from '@components/inputs/SearchInput';
import { CardList } from '@components/lists/CardList';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useRoutes } from '@hooks/useRoutes';
import { useSearch } from '@hooks/useSearch';
import { useYards } from '@hooks/useYards';
import { useSelection } from '@hooks/useSelection';
import { type IsoDate } from '@utils/dates';
import { MAX_STOPS_PER_ROUTE } from '@utils/routeDraft';
import { getWeekRange } from '@utils/weekPlan';
import { getYardOptions, type YardOption } from '@utils/yardOptions';

import { YardOptionRow } from './YardOptionRow';

type YardPickerSheetProps = {
  mowerId: string;
  date: IsoDate;
  routeYardIds: string[];
  onAdd: (yardIds: string[]) => void;
  onClose: () => void;
};

function getSearchText({ yard }: YardOption): string {
  return `${yard.name} ${yard.address} ${yard.clientName ?? ''} ${yard.notes ?? ''}`;
}

export function YardPickerSheet({
  mowerId,
  date,
  routeYardIds,
  onAdd,
  onClose,
}: YardPickerSheetProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const yardsQuery = useYards();
  const week = getWeekRange(date);
  const { data: weekRoutes } = useRoutes(week.from, week.to);
  const { data: dayRoutes } = useRoutes(date, date);
  const [query, setQuery] = useState('');
  const { selectedIds, setSelectedIds, toggleId } = useSelection();

  const yards = yardsQuery.data;
  const knownRoutes = weekRoutes ?? dayRoutes;
  const options = useMemo(
    () =>
      getYardOptions({
        yards: yards ?? [],
        weekRoutes: knownRoutes ?? [],
        mowerId,
        date,
        excludedYardIds: routeYardIds,
      }),
    [yards, knownRoutes, mowerId, date, routeYardIds],
  );
  const matches = useSearch(options, getSearchText, query);
  const capacity = MAX_STOPS_PER_ROUTE - routeYardIds.length;
  const isFull = selectedIds.length >= capacity;
  // These have no job that week and are not selected yet.
  const unplannedOptions = matches.filter(
    ({ job, yard }) => !job && !selectedIds.includes(yard.id),
  );
  const unplannedYardIds = unplannedOptions.map(option => option.yard.id);
  const dueYardIds = unplannedOptions
    .filter(
      ({ availability, yard }) => availability === 'due' && yard.schedule?.mowerId === mowerId,
    )
    .map(option => option.yard.id);
  const selectYards = (yardIds: string[]): void =>
    setSelectedIds([...selectedIds, ...yardIds].slice(0, capacity));

  function getSelectionAction(): { label: string; onPress: () => void } | undefined {
    if (dueYardIds.length > 0 && !isFull) {
      return {
        label: t('route.picker.selectDue', { count: dueYardIds.length }),
        onPress: () => selectYards(dueYardIds),
      };
    }
    if (query.trim() !== '' && unplannedYardIds.length > 0 && !isFull) {
      return {
        label: t('route.picker.selectMatches', { count: unplannedYardIds.length }),
        onPress: () => selectYards(unplannedYardIds),
      };
    }
    return selectedIds.length > 0
      ? { label: t('route.select.none'), onPress: () => setSelectedIds([]) }
      : undefined;
  }

  const emptyState =
    options.length > 0 ? (
      <EmptyState
        isCompact
        icon={SearchX}
        title={t('route.picker.noMatchTitle')}
        message={t('route.picker.noMatchMessage')}
      />
    ) : (
      <EmptyState
        isCompact
        icon={HousePlus}
        title={t('route.picker.emptyTitle')}
        message={t('route.picker.emptyMessage')}
      >
        <Button
          variant="secondary"
          icon={Plus}
          label={t('route.picker.newYard')}
          onPress={() => {
            onClose();
            navigation.navigate('YardForm');
          }}
        />
      </EmptyState>
    );

  return (
    <ModalSheet
      title={t('route.addYards')}
      subtitle={
        isFull ? t('route.picker.full', { limit: MAX_STOPS_PER_ROUTE }) : t('route.picker.subtitle')
      }
      isScrollable={false}
      hasUnsavedChanges={selectedIds.length > 0}
      onClose={onClose}
      toolbar={<SearchInput label={t('route.picker.search')} onQueryChange={setQuery} />}
      footer={
        <Button
          label={
            selectedIds.length > 0
              ? t('route.picker.add', { count: selectedIds.length })
              : t('route.picker.prompt')
          }
          isDisabled={selectedIds.length === 0}
          onPress={() => {
            onAdd(selectedIds);
            onClose();
          }}
        />
      }
    >
      <QueryContent query={yardsQuery}>
        {() => (
          <CardList
            items={matches}
            getKey={option => option.yard.id}
            header={
              matches.length > 0 && (
                <SectionHeading
                  title={t('common.tabs.yards')}
                  count={matches.length}
                  action={getSelectionAction()}
                />
              )
            }
            renderItem={option => {
              const isSelected = selectedIds.includes(option.yard.id);
              return (
                <YardOptionRow
                  option={option}
                  isSelected={isSelected}
                  isDisabled={isFull && !isSelected}
                  onToggle={toggleId}
                />
              );
            }}
            emptyState={emptyState}
          />
        )}
      </QueryContent>
    </ModalSheet>
  );
}
