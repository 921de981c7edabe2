import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@components/buttons/TextButton';
import { AppText } from '@components/common/AppText';
import { Icon } from '@components/common/Icon';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';
import { shadows } from '@theme/surfaces';

import { SnackbarMessageContext, SnackbarSetterContext } from './SnackbarProvider';

type SnackbarProps = { bottomOffset: number };

/** Rendered by each `Screen`, so that the message clears that screen's footer and tab bar. */
export function Snackbar({ bottomOffset }: SnackbarProps): JSX.Element | null {
  const message = useContext(SnackbarMessageContext);
  const setMessage = useContext(SnackbarSetterContext);
  const isFocused = useIsFocused();
  if (!message || !isFocused) {
    return null;
  }
  const { text, isError, action } = message;
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[
        styles.snackbar,
        isError && styles.error,
        !action && styles.passive,
        { bottom: bottomOffset + spacing.md },
      ]}
    >
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        color={isError ? 'textOnDark' : 'accentOnDark'}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="textOnDark">
          {text}
        </AppText>
      </View>
      {action && (
        <TextButton
          label={action.label}
          color={isError ? 'textOnDark' : 'accentOnDark'}
          onPress={() => {
            setMessage(null);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.primaryDark,
    ...shadows.raised,
  },
  error: { backgroundColor: colors.dangerText },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: spacing.md },
});
