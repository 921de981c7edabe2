import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@components/buttons/TextButton';
import { sizes, spacing } from '@theme/metrics';
import { joinDetails } from '@utils/format';

import { AppText } from './AppText';
import type { IconComponent } from './Icon';

type SectionHeadingProps = {
  title: string;
  count?: number | string;
  action?: { label: string; icon?: IconComponent; onPress: () => void };
};

const HEADING_HEIGHT = 24;

export function SectionHeading({ title, count, action }: SectionHeadingProps): JSX.Element {
  return (
    <View style={[styles.row, action && styles.withAction]}>
      <AppText role="heading" variant="label" color="textSecondary">
        {joinDetails(title, count?.toString())}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: HEADING_HEIGHT,
    paddingHorizontal: spacing.xxs,
    marginBottom: -spacing.xs,
  },
  // The action's touch target extends into the gaps above and below the heading.
  withAction: {
    marginTop: (HEADING_HEIGHT - sizes.touchTarget) / 2 + spacing.xs,
    marginBottom: (HEADING_HEIGHT - sizes.touchTarget) / 2,
  },
});
