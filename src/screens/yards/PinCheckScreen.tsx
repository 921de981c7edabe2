import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { EmptyState } from '@components/feedback/EmptyState';
import { QueryContent } from '@components/feedback/QueryContent';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { useYards } from '@hooks/useYards';
import type { ScreenProps } from '@navigation/types';
import { needsPinCheck } from '@utils/yardPin';

import { PinCheckStep } from './pin/PinCheckStep';

export function PinCheckScreen({ navigation }: ScreenProps<'PinCheck'>): JSX.Element {
  const { t } = useTranslation();
  const yardsQuery = useYards();
  // Both confirmed and skipped yards.
  const [finishedIds, setFinishedIds] = useState<ReadonlySet<string>>(new Set());

  const uncheckedYards = yardsQuery.data?.filter(needsPinCheck) ?? [];
  const remainingYards = uncheckedYards.filter(yard => !finishedIds.has(yard.id));
  const [currentYard] = remainingYards;

  if (currentYard) {
    return (
      <PinCheckStep
        key={currentYard.id}
        yard={currentYard}
        finishedCount={finishedIds.size}
        totalCount={finishedIds.size + remainingYards.length}
        onFinish={() => setFinishedIds(ids => new Set(ids).add(currentYard.id))}
      />
    );
  }

  const skippedCount = uncheckedYards.length;
  const doneButton = <Button label={t('common.done')} onPress={navigation.goBack} />;
  return (
    <Screen header={<ScreenHeader title={t('yards.pinCheck.title')} />}>
      <QueryContent query={yardsQuery}>
        {() =>
          skippedCount === 0 ? (
            <EmptyState
              icon={MapPinCheck}
              tone="success"
              title={t('yards.pinCheck.complete.title')}
              message={t('yards.pinCheck.complete.message')}
            >
              {doneButton}
            </EmptyState>
          ) : (
            <EmptyState
              icon={MapPin}
              tone="accent"
              title={t('yards.pinCheck.skipped.title', { count: skippedCount })}
              message={t('yards.pinCheck.skipped.message')}
            >
              {doneButton}
              <Button
                variant="secondary"
                label={t('yards.pinCheck.skipped.restart')}
                onPress={() => setFinishedIds(new Set())}
              />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}
