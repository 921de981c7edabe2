import { useYards } from '@hooks/useYards';
import { listRegularYards } from '@utils/regularYards';

export function useHasRegularYards(mowerId: string): boolean {
  return listRegularYards(useYards().data ?? [], mowerId).length > 0;
}
