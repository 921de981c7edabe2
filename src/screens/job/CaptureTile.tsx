import Camera from 'lucide-react-native/icons/camera';
import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';

type CaptureTileProps = {
  label: string;
  isRequired: boolean;
  isBusy: boolean;
  onPress: () => void;
};

export function CaptureTile({ label, isRequired, isBusy, onPress }: CaptureTileProps): JSX.Element {
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[styles.tile, isRequired && styles.requiredTile]}
    >
      <View style={[styles.badge, isRequired && styles.requiredBadge]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon icon={Camera} size={22} color="primaryDark" />
        )}
      </View>
      <AppText variant="bodyStrong" align="center">
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  requiredTile: { borderColor: colors.accentBorder, backgroundColor: colors.accentWash },
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  requiredBadge: { backgroundColor: colors.accent },
});
