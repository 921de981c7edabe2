import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon, type IconComponent } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import { Column } from '@components/layout/Stack';
import { useSyncStatus, type SyncStatus } from '@hooks/useSyncStatus';
import { colors, tones, type Tone } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';

type SyncBannerProps = {
  /** For use among cards, instead of as a full-width strip. */
  isInset?: boolean;
};

type BannerContent = { icon: IconComponent; tone: Tone; text: string };

function getContent(status: SyncStatus, t: TFunction): BannerContent | null {
  const { pendingCount: count, failedCount, lostEditCount, isOnline, isSyncing } = status;
  if (failedCount > 0) {
    const text = t('sync.banner.failed', { count: failedCount });
    return { icon: CircleAlert, tone: 'danger', text };
  }
  if (!isOnline) {
    const text = count > 0 ? t('sync.banner.offlinePending', { count }) : t('sync.banner.offline');
    return { icon: CloudOff, tone: 'accent', text };
  }
  if (count > 0) {
    const text = t(isSyncing ? 'sync.banner.sending' : 'sync.banner.waiting', { count });
    return { icon: CloudUpload, tone: 'primary', text };
  }
  if (lostEditCount > 0) {
    const text = t('sync.banner.lostEdits', { count: lostEditCount });
    return { icon: Info, tone: 'accent', text };
  }
  return null;
}

/** Opens the Sync screen. It is absent while there is nothing to report. */
export function SyncBanner({ isInset = false }: SyncBannerProps): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = getContent(useSyncStatus(), t);
  if (!content) {
    return null;
  }
  const { background, foreground } = tones[content.tone];
  return (
    <PressableSurface
      feedback="highlight"
      aria-live="polite"
      testID="sync-banner"
      onPress={() => navigation.navigate('Sync')}
      style={[styles.banner, isInset && styles.inset, { backgroundColor: colors[background] }]}
    >
      <Icon icon={content.icon} color={foreground} />
      <Column isFlexible>
        <AppText variant="bodyStrong" color={foreground}>
          {content.text}
        </AppText>
      </Column>
      <Icon icon={ChevronRight} size={18} color={foreground} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  inset: { borderRadius: radii.card, paddingHorizontal: spacing.card },
});
