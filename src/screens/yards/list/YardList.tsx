import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { Chip } from '@components/buttons/Chip';
import { SectionHeading } from '@components/common/SectionHeading';
import { EmptyState } from '@components/feedback/EmptyState';
import { SearchInput } from '@components/inputs/SearchInput';
import { Column, Row } from '@components/layout/Stack';
import { CardList } from '@components/lists/CardList';
import { useFormatters } from '@hooks/useFormatters';
import { useSearch } from '@hooks/useSearch';
import type { Yard } from '@typings/api';
import { needsPinCheck } from '@utils/yardPin';

import { YardRow } from './YardRow';

type YardListProps = { yards: Yard[]; onRefresh: () => unknown };

const FILTERS = ['active', 'needsPinCheck', 'archived'] as const;
type YardFilter = (typeof FILTERS)[number];

function getSearchText(yard: Yard): string {
  return `${yard.name} ${yard.address} ${yard.clientName ?? ''}`;
}

function groupYards(yards: Yard[]): Record<YardFilter, Yard[]> {
  return {
    active: yards.filter(yard => !yard.archived),
    needsPinCheck: yards.filter(needsPinCheck),
    archived: yards.filter(yard => yard.archived),
  };
}

export function YardList({ yards, onRefresh }: YardListProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const [query, setQuery] = useState('');
  const [chosenFilter, setChosenFilter] = useState<YardFilter>('active');

  const groups = useMemo(() => groupYards(yards), [yards]);
  const filters = FILTERS.filter(name => groups[name].length > 0);
  // Confirming the last pin or restoring the last yard empties the chosen filter.
  const filter = filters.includes(chosenFilter) ? chosenFilter : (filters[0] ?? 'active');
  const matches = useSearch(groups[filter], getSearchText, query);

  const header = (
    <Column gap="sm">
      <SearchInput label={t('yards.search')} onQueryChange={setQuery} />
      {filters.length > 1 && (
        <Row gap="sm" isWrapping>
          {filters.map(name => (
            <Chip
              key={name}
              label={t(`yards.filter.${name}`)}
              isSelected={name === filter}
              onPress={() => setChosenFilter(name)}
            />
          ))}
        </Row>
      )}
      {filter === 'needsPinCheck' && (
        <Button
          variant="secondary"
          icon={MapPinCheck}
          label={t('yards.checkPins', { count: groups.needsPinCheck.length })}
          onPress={() => navigation.navigate('PinCheck')}
        />
      )}
      <SectionHeading title={t(`yards.heading.${filter}`)} count={formatCount(matches.length)} />
    </Column>
  );

  return (
    <CardList
      items={matches}
      getKey={yard => yard.id}
      renderItem={yard => <YardRow yard={yard} />}
      header={header}
      onRefresh={onRefresh}
      emptyState={
        <EmptyState
          isCompact
          icon={SearchX}
          title={t('yards.noMatches.title')}
          message={t('yards.noMatches.message')}
        />
      }
    />
  );
}
