import { startTransition, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchInput } from '@components/inputs/SearchInput';

type YardSearchInputProps = { onQueryChange: (query: string) => void };

/** Holds the typed text itself, so that a keystroke is painted before the list renders. */
export function YardSearchInput({ onQueryChange }: YardSearchInputProps): JSX.Element {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function changeText(newText: string): void {
    setText(newText);
    startTransition(() => onQueryChange(newText));
  }

  return <SearchInput label={t('yards.search')} value={text} onChangeText={changeText} />;
}
