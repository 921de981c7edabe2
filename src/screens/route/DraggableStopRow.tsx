import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';

import { IconButton } from '@components/buttons/IconButton';
import { AppText } from '@components/common/AppText';
import { Icon } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import { StopNumber } from '@components/jobs/StopNumber';
import { Column } from '@components/layout/Stack';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';
import { shadows } from '@theme/surfaces';
import { getDistinctYardName, getStreetLine } from '@utils/format';
import type { Stop } from '@utils/routeDraft';

import { StopTags } from './StopTags';

type DraggableStopRowProps = { stop: Stop; sequence: number; onOpenMenu: (stop: Stop) => void };

export function DraggableStopRow({
  stop,
  sequence,
  onOpenMenu,
}: DraggableStopRowProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activationAnimationProgress } = useItemContext();
  const dragStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.value }));
  const isNarrow = useIsNarrow();
  const { job } = stop;

  return (
    <View testID="stop" style={[styles.row, sequence > 1 && styles.divided]}>
      <Animated.View style={[styles.dragSurface, dragStyle]} />
      <PressableSurface
        onPress={() =>
          job ? navigation.navigate('JobReview', { jobId: job.id }) : onOpenMenu(stop)
        }
        style={styles.details}
      >
        <StopNumber
          sequence={sequence}
          variant={job?.status === 'in_progress' ? 'current' : 'regular'}
        />
        <Column gap="xxs" isFlexible>
          <AppText variant="row">{stop.name}</AppText>
          {getDistinctYardName(stop) !== undefined && (
            <AppText variant="meta" color="textSecondary">
              {getStreetLine(stop.address)}
            </AppText>
          )}
          {job && <StopTags job={job} />}
        </Column>
      </PressableSurface>
      <View style={!isNarrow && styles.controlRow}>
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={t('route.stop.menu', { name: stop.name })}
          onPress={() => onOpenMenu(stop)}
        />
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon icon={GripVertical} color="textMuted" />
          </View>
        </Sortable.Handle>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  controlRow: { flexDirection: 'row' },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  dragSurface: {
    ...StyleSheet.absoluteFill,
    ...shadows.raised,
    top: -1,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listItem,
    paddingLeft: spacing.card,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
