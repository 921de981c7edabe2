import type { JSX } from 'react';

import type { ScreenProps } from '@navigation/types';

import { YardForm } from './form/YardForm';
import { YardQueryScreen } from './YardQueryScreen';

export function YardFormScreen({ route }: ScreenProps<'YardForm'>): JSX.Element {
  const yardId = route.params?.yardId;
  if (yardId === undefined) {
    return <YardForm savedYard={undefined} />;
  }
  return <YardQueryScreen yardId={yardId}>{yard => <YardForm savedYard={yard} />}</YardQueryScreen>;
}
