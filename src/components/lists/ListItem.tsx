import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon, type IconComponent } from '@components/common/Icon';
import { IconTile } from '@components/common/IconTile';
import { PressableSurface } from '@components/common/PressableSurface';
import { Column, Row } from '@components/layout/Stack';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { colors, type Tone } from '@theme/colors';
import { sizes, spacing } from '@theme/metrics';

import { SelectionMark } from './SelectionMark';

type ListItemProps = {
  title: string;
  /** For a title without spaces, such as an e-mail address, which would break inside a word. */
  isTitleSingleLine?: boolean;
  subtitle?: string;
  /** Shown in an `IconTile`, when there is no `leading` element. */
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. It must not be tappable if `onPress` is set. */
  trailing?: ReactNode;
  /** A `StatusTag`. It replaces the chevron, or moves under the text when the row is narrow. */
  tag?: ReactNode;
  /** Shown under the subtitle, for example tags. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox or radio button, with its mark at the end. */
  selection?: { role: 'checkbox' | 'radio'; isSelected: boolean };
  isHighlighted?: boolean;
  isDisabled?: boolean;
  testID?: string;
};

export function ListItem({
  title,
  isTitleSingleLine = false,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  tag,
  children,
  onPress,
  selection,
  isHighlighted = false,
  isDisabled = false,
  testID,
}: ListItemProps): JSX.Element {
  const isTagUnderText = useIsNarrow();
  const style = [styles.item, isHighlighted && styles.highlighted, isDisabled && styles.disabled];
  const hasChevron = onPress && !trailing && !selection && (!tag || isTagUnderText);
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column gap="xxs" isFlexible>
        <AppText
          variant="row"
          numberOfLines={isTitleSingleLine ? 1 : undefined}
          ellipsizeMode="middle"
          color={tone === 'danger' ? 'dangerText' : 'text'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="meta" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {tag && isTagUnderText ? <Row>{tag}</Row> : null}
        {children}
      </Column>
      {!isTagUnderText && tag}
      {trailing}
      {selection && <SelectionMark shape={selection.role} isSelected={selection.isSelected} />}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={style} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      feedback="highlight"
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
      testID={testID}
    >
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listItem,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  highlighted: { backgroundColor: colors.accentWash },
  disabled: { opacity: 0.5 },
});
