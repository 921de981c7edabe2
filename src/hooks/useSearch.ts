import { useMemo } from 'react';

import { createSearchPredicate, normalizeSearchText } from '@utils/search';

/** Filters `items` by `query`. `getText` must be stable, or the index is rebuilt on each render. */
export function useSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  query: string,
): Item[] {
  const index = useMemo(
    () => items.map(item => ({ item, text: normalizeSearchText(getText(item)) })),
    [items, getText],
  );
  return useMemo(() => {
    const isMatch = createSearchPredicate(query);
    return index.filter(entry => isMatch(entry.text)).map(entry => entry.item);
  }, [index, query]);
}
