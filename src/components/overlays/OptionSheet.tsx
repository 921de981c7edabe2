import { Fragment, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { SearchInput } from '@components/inputs/SearchInput';
import { CardList } from '@components/lists/CardList';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { useSearch } from '@hooks/useSearch';

import { ModalSheet } from './ModalSheet';

type Option<Value> = { value: Value; label: string; description?: string };

type OptionSheetProps<Value> = {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
};

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

function getOptionText({ label, description = '' }: Option<unknown>): string {
  return `${label} ${description}`;
}

/** A single choice from a list. A long list gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheet
}: OptionSheetProps<Value>): JSX.Element {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useSearch(options, getOptionText, query);

  const renderOption = (option: Option<Value>): JSX.Element => (
    <ListItem
      title={option.label}
      subtitle={option.description}
      selection={{ role: 'radio', isSelected: option.value === value }}
      onPress={() => {
        sheet.onClose();
        onSelect(option.value);
      }}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <ModalSheet {...sheet}>
        <ListGroup>
          {options.map(option => (
            <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
          ))}
        </ListGroup>
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      {...sheet}
      isScrollable={false}
      toolbar={<SearchInput label={t('common.search')} onQueryChange={setQuery} />}
    >
      <CardList
        items={matches}
        getKey={option => String(option.value)}
        renderItem={renderOption}
        emptyState={
          <AppText color="textSecondary" align="center">
            {t('common.noMatches')}
          </AppText>
        }
      />
    </ModalSheet>
  );
}
