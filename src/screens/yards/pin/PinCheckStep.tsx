import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { ProgressBar } from '@components/feedback/ProgressBar';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { Column, Row } from '@components/layout/Stack';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useWrites } from '@hooks/useWrites';
import type { Yard } from '@typings/api';
import { isPastedTextValid } from '@utils/yardForm';
import { isPinConfirmed, type Pin } from '@utils/yardPin';

import { ConfirmPinModal } from './ConfirmPinModal';
import { PinEditor, type PinInput } from './PinEditor';
import { usePin } from './usePin';

type PinCheckStepProps = {
  yard: Yard;
  finishedCount: number;
  totalCount: number;
  onFinish: () => void;
};

const MAP_HEIGHT = 280;

export function PinCheckStep({
  yard,
  finishedCount,
  totalCount,
  onFinish,
}: PinCheckStepProps): JSX.Element {
  const { t } = useTranslation();
  const { saveYard } = useWrites();
  const [input, setInput] = useState<PinInput>({ placedPin: null, pastedText: '' });
  const [isConfirming, setIsConfirming] = useState(false);
  const { placedPin, pastedText } = input;
  const { pin, lookupStatus } = usePin({ address: yard.address, placedPin, savedYard: yard });
  const { discardModal } = useDiscardGuard(placedPin !== null);
  const isPasteValid = isPastedTextValid(pastedText);
  const progressText = t('yards.pinCheck.progress', { number: finishedCount + 1, totalCount });

  const saveAction = useAsyncAction(async ({ lat, lng }: Pin) => {
    await saveYard({ ...yard, lat, lng, isPinConfirmed: true });
    onFinish();
  });

  return (
    <Screen
      header={
        <ScreenHeader title={t('yards.pinCheck.title')} subtitle={progressText}>
          <ProgressBar isOnDark label={progressText} fraction={finishedCount / totalCount} />
        </ScreenHeader>
      }
      footer={
        <Row gap="sm">
          <Button
            variant="secondary"
            grow={1}
            label={t('yards.pinCheck.skip')}
            onPress={onFinish}
          />
          <Button
            grow={3}
            icon={MapPinCheck}
            label={t('yards.pin.confirm')}
            isDisabled={pin === null || !isPasteValid}
            isBusy={saveAction.isRunning}
            onPress={() =>
              pin && isPinConfirmed(pin) ? saveAction.run(pin) : setIsConfirming(true)
            }
          />
        </Row>
      }
    >
      <Column gap="none">
        <AppText role="heading" aria-live="polite" variant="title">
          {yard.name}
        </AppText>
        <AppText selectable color="textSecondary">
          {yard.address}
        </AppText>
      </Column>
      <PinEditor
        address={yard.address}
        pin={pin}
        lookupStatus={lookupStatus}
        radiusM={yard.radiusM}
        mapHeight={MAP_HEIGHT}
        pastedText={pastedText}
        onChange={setInput}
      />
      {isConfirming && pin && (
        <ConfirmPinModal
          pin={pin}
          onConfirm={() => saveAction.run(pin)}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {discardModal}
    </Screen>
  );
}
