import { useCallback, useState } from 'react';

type Selection = {
  /** In the order in which they were selected. */
  selectedIds: string[];
  setSelectedIds: (ids: string[]) => void;
  toggleId: (id: string) => void;
};

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleId = useCallback(
    (id: string) =>
      setSelectedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id])),
    [],
  );
  return { selectedIds, setSelectedIds, toggleId };
}
