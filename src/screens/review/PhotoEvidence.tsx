import Camera from 'lucide-react-native/icons/camera';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@components/buttons/IconButton';
import { TextButton } from '@components/buttons/TextButton';
import { Card } from '@components/common/Card';
import { SectionHeading } from '@components/common/SectionHeading';
import { EmptyState } from '@components/feedback/EmptyState';
import { Grid } from '@components/layout/Grid';
import { ComparisonSlider } from '@components/proof/ComparisonSlider';
import { PhotoTile } from '@components/proof/PhotoTile';
import { usePhotoUri } from '@hooks/usePhotoUri';
import { usePhotoViewer } from '@hooks/usePhotoViewer';
import { spacing } from '@theme/metrics';
import type { Job } from '@typings/api';
import { selectComparedPhotos, sortPhotos } from '@utils/comparedPhotos';
import { isJobOpen } from '@utils/routeProgress';

/** The before and after slider, or as much of it as the job has. */
export function PhotoComparison({ job }: { job: Job }): JSX.Element | null {
  const { t } = useTranslation();
  const openPhoto = usePhotoViewer(job);
  const { before, after } = selectComparedPhotos(job.photos);
  const onlyPhoto = before ?? after;
  const failedLoads = [usePhotoUri(before?.id, 'full'), usePhotoUri(after?.id, 'full')].filter(
    load => load.error,
  );

  if (before && after) {
    return (
      <View>
        <ComparisonSlider before={before} after={after} />
        <View style={styles.corner}>
          <IconButton
            variant="tinted"
            icon={Maximize}
            label={t('review.photos.fullScreen')}
            onPress={() => openPhoto(before.id)}
          />
        </View>
        {failedLoads.length > 0 && (
          <TextButton
            icon={RotateCw}
            label={t('review.photos.reload')}
            onPress={() => failedLoads.forEach(load => load.refetch())}
          />
        )}
      </View>
    );
  }
  if (onlyPhoto) {
    return <PhotoTile photo={onlyPhoto} size="full" onPress={() => openPhoto(onlyPhoto.id)} />;
  }
  if (!isJobOpen(job) || job.isRemoved) {
    return null;
  }
  return (
    <Card>
      <EmptyState
        isCompact
        icon={Camera}
        title={t('review.photos.emptyTitle')}
        message={t('review.photos.emptyMessage', { name: job.mowerName })}
      />
    </Card>
  );
}

export function PhotoGallery({ job }: { job: Job }): JSX.Element | null {
  const { t } = useTranslation();
  const openPhoto = usePhotoViewer(job);
  if (job.photos.length < 2) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('review.photos.title')} count={job.photos.length} />
      <Grid>
        {sortPhotos(job.photos).map(photo => (
          <PhotoTile key={photo.id} photo={photo} onPress={() => openPhoto(photo.id)} />
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
