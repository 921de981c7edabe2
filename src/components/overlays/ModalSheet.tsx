import X from 'lucide-react-native/icons/x';
import { useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@components/buttons/IconButton';
import { AppText } from '@components/common/AppText';
import { Column } from '@components/layout/Stack';
import { spacing } from '@theme/metrics';
import { COMPACT_FONT_SCALE } from '@theme/typography';

import { DiscardModal } from './DiscardModal';
import { Overlay } from './Overlay';

type ModalSheetProps = {
  title: string;
  /** For a title without spaces, such as an e-mail address, which would break inside a word. */
  isTitleSingleLine?: boolean;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Fixed under the title, for example a `SearchInput`. */
  toolbar?: ReactNode;
  /** Fixed above the keyboard: the main action. */
  footer?: ReactNode;
  /** False when the child is a `CardList`; the sheet then takes the full height. */
  isScrollable?: boolean;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
};

/** Open while mounted. Render a dialog that opens on top of it as its child, as iOS requires. */
export function ModalSheet({
  title,
  isTitleSingleLine = false,
  subtitle,
  onClose,
  children,
  toolbar,
  footer,
  isScrollable = true,
  hasUnsavedChanges = false,
}: ModalSheetProps): JSX.Element {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = (): void => (hasUnsavedChanges ? setIsConfirming(true) : onClose());
  return (
    <Overlay label={title} placement="sheet" isFullHeight={!isScrollable} onClose={requestClose}>
      <View style={styles.header}>
        <Column gap="none" isFlexible>
          <AppText
            role="heading"
            variant="header"
            numberOfLines={isTitleSingleLine ? 1 : undefined}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="meta"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <IconButton variant="tinted" icon={X} label={t('common.close')} onPress={requestClose} />
      </View>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <Column gap="none" isFlexible>
          {children}
        </Column>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {isConfirming && <DiscardModal onDiscard={onClose} onCancel={() => setIsConfirming(false)} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
