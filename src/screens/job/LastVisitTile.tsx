import History from 'lucide-react-native/icons/history';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableSurface } from '@components/common/PressableSurface';
import { StatusTag } from '@components/common/StatusTag';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { PhotoImage } from '@components/proof/PhotoImage';
import { radii, spacing } from '@theme/metrics';

/** The after photo of the yard's previous visit, by which a new mower recognizes the house. */
export function LastVisitTile({ photoId }: { photoId: string }): JSX.Element {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <PressableSurface
        aria-label={t('job.lastVisit')}
        onPress={() => setIsEnlarged(true)}
        style={styles.photo}
      >
        <PhotoImage photoId={photoId} size="thumbnail" />
        <StatusTag icon={History} tone="primary" label={t('job.lastVisit')} />
      </PressableSurface>
      {isEnlarged && (
        <ModalSheet
          title={t('job.lastVisit')}
          subtitle={t('job.lastVisitHint')}
          onClose={() => setIsEnlarged(false)}
        >
          <View style={styles.photo}>
            <PhotoImage photoId={photoId} size="full" />
          </View>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 4 / 3,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
