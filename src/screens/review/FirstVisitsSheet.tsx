import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { FormError } from '@components/feedback/FormError';
import { CardList } from '@components/lists/CardList';
import { ListItem } from '@components/lists/ListItem';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { PhotoThumbnail } from '@components/proof/PhotoThumbnail';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useSelection } from '@hooks/useSelection';
import { getLatestPhotoId } from '@utils/comparedPhotos';
import { getMinutesBetween } from '@utils/dates';
import type { FirstVisit } from '@utils/firstVisits';
import { getFirstName, getStreetLine, joinDetails } from '@utils/format';

import { useVerifyFirstVisits } from './useFirstVisits';

type FirstVisitsSheetProps = { visits: FirstVisit[]; onClose: () => void };

export function FirstVisitsSheet({ visits, onClose }: FirstVisitsSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate, formatMinutes } = useFormatters();
  const verifyVisits = useVerifyFirstVisits();
  // A visit that syncs while the sheet is open has not been seen, so it is not verified.
  const [openingJobIds] = useState(() => new Set(visits.map(({ job }) => job.id)));
  const { selectedIds: excludedIds, toggleId } = useSelection();
  const listedVisits = visits.filter(({ job }) => openingJobIds.has(job.id));
  const selectedVisits = listedVisits.filter(({ job }) => !excludedIds.includes(job.id));

  const submit = useAsyncAction(
    async () => {
      await verifyVisits(selectedVisits);
      onClose();
    },
    { isErrorInline: true },
  );

  return (
    <ModalSheet
      title={t('review.firstVisits.title', { count: openingJobIds.size })}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          <FormError message={submit.errorMessage} />
          <Button
            icon={MapPinCheck}
            label={
              selectedVisits.length > 0
                ? t('review.firstVisits.confirm', { count: selectedVisits.length })
                : t('route.select.prompt')
            }
            isDisabled={selectedVisits.length === 0}
            isBusy={submit.isRunning}
            onPress={submit.run}
          />
        </>
      }
    >
      <CardList
        items={listedVisits}
        getKey={({ job }) => job.id}
        header={<AppText color="textSecondary">{t('review.firstVisits.message')}</AppText>}
        renderItem={({ job }) => (
          <ListItem
            title={getStreetLine(job.yard.address)}
            subtitle={joinDetails(
              getFirstName(job.mowerName),
              formatDate(job.date, 'short'),
              formatMinutes(getMinutesBetween(job.startedAt, job.completedAt)),
            )}
            leading={<PhotoThumbnail photoId={getLatestPhotoId(job.photos)} />}
            selection={{ role: 'checkbox', isSelected: !excludedIds.includes(job.id) }}
            onPress={() => toggleId(job.id)}
          />
        )}
      />
    </ModalSheet>
  );
}
