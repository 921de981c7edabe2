import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@components/buttons/Button';
import { TextButton } from '@components/buttons/TextButton';
import { AppText } from '@components/common/AppText';
import type { IconComponent } from '@components/common/Icon';
import { IconTile } from '@components/common/IconTile';
import { Column } from '@components/layout/Stack';
import { spacing } from '@theme/metrics';

import { Overlay } from './Overlay';

type DialogAction = { label: string; onPress: () => void; isBusy?: boolean };

type ConfirmModalProps = {
  icon: IconComponent;
  title: string;
  message: string;
  confirm?: DialogAction;
  alternative?: DialogAction;
  cancelLabel?: string;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
};

/** Open while mounted. */
export function ConfirmModal({
  icon,
  title,
  message,
  confirm,
  alternative,
  cancelLabel,
  onCancel,
  isDestructive = false,
  children,
}: ConfirmModalProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Overlay label={title} placement="dialog" onClose={onCancel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="sm" align="center">
          <IconTile icon={icon} size="medium" tone={isDestructive ? 'danger' : 'accent'} />
          <AppText role="heading" variant="header" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </Column>
        {children}
        <Column gap="sm">
          {confirm && <Button variant={isDestructive ? 'danger' : 'primary'} {...confirm} />}
          {alternative && <Button variant="secondary" {...alternative} />}
          <TextButton label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
});
