import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { Icon, type IconComponent } from '@components/common/Icon';
import { Row } from '@components/layout/Stack';
import { colors } from '@theme/colors';
import { radii, spacing } from '@theme/metrics';

type TimelineEntry = {
  key: string;
  icon: IconComponent;
  title: string;
  detail?: string;
  time: string;
};

type JobTimelineProps = { entries: TimelineEntry[] };

export function JobTimeline({ entries }: JobTimelineProps): JSX.Element {
  return (
    <Card>
      <View>
        {entries.map(({ key, icon, title, detail, time }, index) => {
          const isLast = index === entries.length - 1;
          return (
            <Row key={key} align="stretch">
              <View style={styles.rail}>
                <View style={styles.marker}>
                  <Icon icon={icon} size={14} color="primaryDark" isBold />
                </View>
                {!isLast && <View style={styles.connector} />}
              </View>
              <View accessible style={[styles.text, !isLast && styles.spaced]}>
                <Row gap="xs" justify="space-between" isWrapping>
                  <AppText variant="bodyStrong">{title}</AppText>
                  <AppText variant="meta" color="textSecondary">
                    {time}
                  </AppText>
                </Row>
                {detail ? (
                  <AppText variant="meta" color="textSecondary">
                    {detail}
                  </AppText>
                ) : null}
              </View>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.accent },
  text: { flex: 1, paddingTop: 3 },
  spaced: { paddingBottom: spacing.lg },
});
