import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { EmptyState } from '@components/feedback/EmptyState';
import { useYards } from '@hooks/useYards';
import { needsPinCheck } from '@utils/yardPin';

type ImportSuccessProps = { importedCount: number };

export function ImportSuccess({ importedCount }: ImportSuccessProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uncheckedCount = useYards().data?.filter(needsPinCheck).length ?? 0;

  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('yards.import.success.title', { count: importedCount })}
      message={t(`yards.import.success.${uncheckedCount > 0 ? 'pinsUnchecked' : 'message'}`)}
    >
      <Button label={t('common.done')} onPress={navigation.goBack} />
      {uncheckedCount > 0 && (
        <Button
          variant="secondary"
          icon={MapPinCheck}
          label={t('yards.checkPins', { count: uncheckedCount })}
          onPress={() => navigation.dispatch(StackActions.replace('PinCheck'))}
        />
      )}
    </EmptyState>
  );
}
