import { useState } from 'react';

type Selection = {
  /** In the order in which they were selected. */
  selectedIds: string[];
  setSelectedIds: (ids: string[]) => void;
  toggleId: (id: string) => void;
};

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  return {
    selectedIds,
    setSelectedIds,
    toggleId: id =>
      setSelectedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id])),
  };
}
