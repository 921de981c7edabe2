import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@components/buttons/TextButton';
import { AppText } from '@components/common/AppText';
import { colors } from '@theme/colors';
import { sizes, spacing } from '@theme/metrics';

import type { ReviewQueue } from './useReviewQueue';

export function ReviewQueueBar({ index, jobCount, showNextJob }: ReviewQueue): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <AppText variant="bodyStrong" color="accentText" aria-live="polite">
        {index >= 0 && t('review.queue.position', { position: index + 1, total: jobCount })}
      </AppText>
      {jobCount > 1 && (
        <TextButton icon={ArrowRight} label={t('review.queue.next')} onPress={showNextJob} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accentWash,
  },
});
