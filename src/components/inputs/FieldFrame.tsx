import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon, type IconComponent } from '@components/common/Icon';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';

export type FieldProps = { label: string; hint?: string; error?: string; isOptional?: boolean };

type FieldBoxProps = {
  children: ReactNode;
  icon?: IconComponent;
  isFocused?: boolean;
  isInvalid?: boolean;
};

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional = false,
  children,
}: FieldProps & { children: ReactNode }): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="metaStrong" color="textSecondary">
        {isOptional ? `${label} (${t('common.optional')})` : label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="metaStrong" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="meta" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The outlined box of a text or select field. */
export function FieldBox({ children, icon, isFocused, isInvalid }: FieldBoxProps): JSX.Element {
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && (
        <View style={styles.iconCell}>
          <Icon icon={icon} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  iconCell: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
});
