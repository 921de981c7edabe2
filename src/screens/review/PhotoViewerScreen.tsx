import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@components/buttons/IconButton';
import { TextButton } from '@components/buttons/TextButton';
import { AppText } from '@components/common/AppText';
import { Column, Row } from '@components/layout/Stack';
import { PhotoPager } from '@components/proof/PhotoPager';
import { useFormatters } from '@hooks/useFormatters';
import { usePhotoUri } from '@hooks/usePhotoUri';
import type { ScreenProps } from '@navigation/types';
import { colors } from '@theme/colors';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): JSX.Element {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const { error, refetch } = usePhotoUri(photo?.id, 'full');

  return (
    <SafeAreaView style={styles.screen}>
      <Row padding="md">
        <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
        {photo && (
          <Column gap="none" isFlexible>
            <AppText role="heading" variant="header" color="textOnDark">
              {t(`review.photos.name.${photo.kind}`)}
            </AppText>
            <AppText variant="meta" color="textSecondaryOnDark">
              {formatDateTime(photo.takenAt)}
            </AppText>
          </Column>
        )}
      </Row>
      <PhotoPager photos={photos} index={index} onIndexChange={setIndex} />
      {error && (
        <Column gap="none" align="center">
          <AppText role="alert" color="textOnDark" align="center">
            {t('review.photos.loadFailed')}
          </AppText>
          <TextButton color="accentOnDark" label={t('common.retry')} onPress={refetch} />
        </Column>
      )}
      <Row padding="md">
        <IconButton
          icon={ChevronLeft}
          label={t('review.photos.previous')}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Column gap="none" align="center" isFlexible>
          <AppText variant="bodyStrong" color="textOnDark" aria-live="polite">
            {t('review.photos.position', { position: index + 1, total: photos.length })}
          </AppText>
          <AppText variant="meta" color="textSecondaryOnDark" align="center">
            {t('review.photos.zoomHint')}
          </AppText>
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t('review.photos.next')}
          isDisabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.photoBackdrop } });
