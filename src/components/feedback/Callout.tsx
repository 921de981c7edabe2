import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon, type IconComponent } from '@components/common/Icon';
import { Column, Row } from '@components/layout/Stack';
import { colors, tones, type Tone } from '@theme/colors';
import { radii, spacing } from '@theme/metrics';

type CalloutProps = {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message?: string;
  /** Actions, shown under the text. */
  children?: ReactNode;
};

export function Callout({ icon, tone, title, message, children }: CalloutProps): JSX.Element {
  const { background, foreground } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: colors[background] }]}
    >
      <Row>
        <Icon icon={icon} color={foreground} size={22} />
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="meta" color={foreground}>
              {message}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: spacing.md, padding: spacing.card, borderRadius: radii.card },
});
