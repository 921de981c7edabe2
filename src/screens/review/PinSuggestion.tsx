import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ConfirmModal } from '@components/overlays/ConfirmModal';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useSnackbar } from '@hooks/useSnackbar';
import { useWrites } from '@hooks/useWrites';
import { useYards } from '@hooks/useYards';
import type { Job, Yard } from '@typings/api';
import { suggestPin, type JobFix } from '@utils/jobEvidence';

/** Offers to move the yard's pin to where the mower stood, when the pin looks wrong. */
export function PinSuggestion({ job }: { job: Job }): JSX.Element | null {
  const yard = useYards().data?.find(({ id }) => id === job.yardId);
  const fix = yard && suggestPin(job, yard);
  return yard && fix ? <SetPinAction yard={yard} fix={fix} /> : null;
}

function SetPinAction({ yard, fix }: { yard: Yard; fix: JobFix }): JSX.Element {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  const { saveYard } = useWrites();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  const restorePin = useAsyncAction(() => saveYard(yard));
  const setPin = useAsyncAction(async () => {
    setIsConfirming(false);
    await saveYard({ ...yard, lat: fix.lat, lng: fix.lng, isPinConfirmed: true });
    showSnackbar({
      text: t('review.pin.saved'),
      action: { label: t('common.undo'), onPress: restorePin.run },
    });
  });

  return (
    <>
      <ListGroup>
        <ListItem
          icon={MapPinCheck}
          tone="accent"
          title={t('review.pin.action')}
          subtitle={t(yard.isPinConfirmed ? 'review.pin.wrongHint' : 'review.pin.uncheckedHint')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmModal
          icon={MapPinCheck}
          title={t('review.pin.confirmTitle')}
          message={t(`review.pin.confirmMessage.${fix.moment}`, {
            name: yard.name,
            accuracy: formatMeters(fix.accuracyM),
          })}
          confirm={{ label: t('review.pin.confirm'), onPress: setPin.run }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
