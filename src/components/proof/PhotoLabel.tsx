import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { useFormatters } from '@hooks/useFormatters';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { colors } from '@theme/colors';
import { radii, spacing } from '@theme/metrics';
import { COMPACT_FONT_SCALE } from '@theme/typography';
import type { Photo } from '@typings/api';
import { joinDetails } from '@utils/format';

type PhotoLabelProps = { photo: Pick<Photo, 'kind' | 'takenAt'>; corner?: 'left' | 'right' };

/** The kind and time of a photo, over a bottom corner of it. */
export function PhotoLabel({ photo, corner = 'left' }: PhotoLabelProps): JSX.Element {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  // An issue shows its own time, and a half-width tile of a narrow phone has no room for one.
  const hasTime = !useIsNarrow() && photo.kind !== 'issue';
  return (
    <View style={[styles.label, styles[corner]]}>
      <AppText
        variant="tag"
        color="textOnDark"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {joinDetails(t(`common.photoKind.${photo.kind}`), hasTime && formatTime(photo.takenAt))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
    pointerEvents: 'none',
  },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
});
