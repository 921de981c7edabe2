import Fence from 'lucide-react-native/icons/fence';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/feedback/EmptyState';
import { QueryContent } from '@components/feedback/QueryContent';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { useYards } from '@hooks/useYards';
import type { Yard } from '@typings/api';

type YardQueryScreenProps = { yardId: string; children: (yard: Yard) => JSX.Element };

/** Renders `children` once the yard is known; until then, the loading, error or not-found screen. */
export function YardQueryScreen({ yardId, children }: YardQueryScreenProps): JSX.Element {
  const { t } = useTranslation();
  const yardsQuery = useYards();
  const yard = yardsQuery.data?.find(candidate => candidate.id === yardId);

  if (yard) {
    return children(yard);
  }
  return (
    <Screen header={<ScreenHeader title={t('yards.yard')} />}>
      <QueryContent query={yardsQuery}>
        {() => (
          <EmptyState
            icon={Fence}
            title={t('yards.notFound.title')}
            message={t('yards.notFound.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
