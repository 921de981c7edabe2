import type { JSX } from 'react';

import type { ScreenProps } from '@navigation/types';

import { YardDetail } from './detail/YardDetail';
import { YardQueryScreen } from './YardQueryScreen';

export function YardDetailScreen({ route }: ScreenProps<'YardDetail'>): JSX.Element {
  return (
    <YardQueryScreen yardId={route.params.yardId}>
      {yard => <YardDetail yard={yard} />}
    </YardQueryScreen>
  );
}
