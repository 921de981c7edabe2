import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';

type RefreshErrorStripProps = { onRetry: () => void };

/** Shown above cached data after a failed refresh. */
export function RefreshErrorStrip({ onRetry }: RefreshErrorStripProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <PressableSurface
      accessibilityHint={t('common.retry')}
      onPress={() => onRetry()}
      style={styles.strip}
    >
      <AppText variant="metaStrong" color="textSecondary">
        {t('common.refreshFailed')}
      </AppText>
      <Icon icon={RotateCw} size={18} color="textSecondary" />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
  },
});
