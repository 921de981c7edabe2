import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import type { IconComponent } from '@components/common/Icon';
import { IconTile } from '@components/common/IconTile';
import { Column, Row } from '@components/layout/Stack';
import type { Tone } from '@theme/colors';
import { spacing } from '@theme/metrics';

type EmptyStateProps = {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  /** For an empty section of a screen that has other content. */
  isCompact?: boolean;
  /** Buttons. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  tone,
  isCompact = false,
  children,
}: EmptyStateProps): JSX.Element {
  return (
    <View style={[styles.state, !isCompact && styles.expanded]}>
      <Column gap={isCompact ? 'md' : 'lg'}>
        <Row justify="center">
          <IconTile icon={icon} tone={tone} size={isCompact ? 'medium' : 'large'} />
        </Row>
        <Column gap="xs">
          <AppText role="heading" variant={isCompact ? 'header' : 'title'} align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </Column>
      </Column>
      {children ? <Column>{children}</Column> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.lg, padding: spacing.lg, justifyContent: 'center' },
  expanded: { flexGrow: 1 },
});
