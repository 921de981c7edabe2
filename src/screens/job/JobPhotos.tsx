import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { SectionHeading } from '@components/common/SectionHeading';
import { FormError } from '@components/feedback/FormError';
import { Grid } from '@components/layout/Grid';
import { PhotoTile } from '@components/proof/PhotoTile';
import { usePhotoViewer } from '@hooks/usePhotoViewer';
import type { Job } from '@typings/api';
import { sortPhotos } from '@utils/comparedPhotos';
import { canAddPhoto, findMissingPhotoKind } from '@utils/jobRules';
import { isJobOpen } from '@utils/routeProgress';

import { CaptureTile } from './CaptureTile';
import { LastVisitTile } from './LastVisitTile';
import type { JobCamera } from './useJobCamera';

type JobPhotosProps = { job: Job; camera: JobCamera };

export function JobPhotos({ job, camera }: JobPhotosProps): JSX.Element | null {
  const { t } = useTranslation();
  const openPhoto = usePhotoViewer(job);

  const photos = sortPhotos(job.photos);
  const isOpen = isJobOpen(job);
  const isScheduled = job.status === 'scheduled';
  const missingKind = findMissingPhotoKind(photos, isScheduled ? 'start' : 'complete');
  const kind = missingKind ?? (isScheduled ? 'before' : 'after');

  if (!isOpen && photos.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('job.photos.title')} count={photos.length || undefined} />
      <FormError message={camera.errorMessage} />
      <Grid>
        {isScheduled && photos.length === 0 && job.previousAfterPhotoId && (
          <LastVisitTile photoId={job.previousAfterPhotoId} />
        )}
        {photos.map(photo => (
          <PhotoTile key={photo.id} photo={photo} onPress={() => openPhoto(photo.id)} />
        ))}
        {isOpen && canAddPhoto(photos, kind) && (
          <CaptureTile
            label={t(missingKind ? `job.photos.take.${missingKind}` : 'job.photos.addAnother')}
            isRequired={missingKind !== undefined}
            isBusy={camera.isRunning}
            onPress={() => camera.addPhoto(kind)}
          />
        )}
      </Grid>
      {isOpen && !canAddPhoto(photos, kind) && (
        <AppText variant="meta" color="textSecondary">
          {t('job.photos.noSlotLeft')}
        </AppText>
      )}
      {camera.permissionModal}
    </>
  );
}
