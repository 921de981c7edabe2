import { useState, type JSX, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@theme/colors';
import { motion, radii, spacing } from '@theme/metrics';

import { ModalQueueContext, useCanPresentModal, type ModalQueue } from './modalQueue';

type OverlayProps = {
  label: string;
  placement: 'sheet' | 'dialog';
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
};

const ENTRANCES = {
  sheet: {
    animationName: { from: { transform: [{ translateY: 420 }] } },
    animationDuration: motion.sheetMs,
    animationTimingFunction: 'ease-out',
  },
  dialog: {
    animationName: { from: { transform: [{ scale: 0.92 }] } },
    animationDuration: motion.dialogMs,
    animationTimingFunction: 'ease-out',
  },
} as const;

/**
 * The modal behind sheets and dialogs. It has no native transition, because iOS refuses to present
 * another modal, the camera or the share sheet while one is running.
 */
export function Overlay({
  label,
  placement,
  isFullHeight = false,
  onClose,
  children,
}: OverlayProps): JSX.Element | null {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const canPresent = useCanPresentModal();
  const [childQueue] = useState<ModalQueue>([]);
  const isSheet = placement === 'sheet';

  if (!canPresent) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={isSheet ? -insets.bottom : 0}
          style={[
            styles.container,
            isSheet ? styles.atBottom : styles.centered,
            { paddingTop: insets.top + spacing.md },
          ]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.surface,
              isSheet ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
              isFullHeight && styles.fullHeight,
              !isMotionReduced && ENTRANCES[placement],
            ]}
          >
            <ModalQueueContext value={childQueue}>{children}</ModalQueueContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: 'box-none' },
  atBottom: { justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  surface: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.card },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  dialog: { margin: spacing.xl, borderRadius: radii.sheet },
  fullHeight: { flexGrow: 1 },
});
