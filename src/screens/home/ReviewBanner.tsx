import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { Icon } from '@components/common/Icon';
import { Column, Row } from '@components/layout/Stack';
import { useReviewJobs } from '@hooks/useReviewJobs';
import { useToday } from '@hooks/useToday';
import { colors } from '@theme/colors';
import { radii } from '@theme/metrics';
import { joinDetails } from '@utils/format';
import { hasReviewReason, isFlaggedOnlyForPin, listOpenIssues } from '@utils/reviewReasons';

export function ReviewBanner(): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data: jobs = [] } = useReviewJobs();
  if (jobs.length === 0) {
    return null;
  }

  const issueCount = jobs.flatMap(listOpenIssues).length;
  const flaggedCount = jobs.filter(job => hasReviewReason(job, 'flagged', today)).length;
  const pinOnlyCount = jobs.filter(isFlaggedOnlyForPin).length;
  const overdueCount = jobs.filter(job => hasReviewReason(job, 'overdue', today)).length;

  return (
    <Card variant="accent" onPress={() => navigation.navigate('NeedsReview')}>
      <Row>
        <View style={styles.badge}>
          <Icon icon={TriangleAlert} color="textOnDark" />
        </View>
        <Column gap="none" isFlexible>
          <AppText variant="row" color="primaryDark">
            {t('home.review.title', { count: jobs.length })}
          </AppText>
          <AppText variant="meta" color="primaryDark">
            {joinDetails(
              issueCount > 0 && t('home.review.issues', { count: issueCount }),
              flaggedCount > 0 && t('home.flagged', { count: flaggedCount }),
              pinOnlyCount > 0 && t('home.review.pinOnly', { count: pinOnlyCount }),
              overdueCount > 0 && t('home.review.overdue', { count: overdueCount }),
            )}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} color="primaryDark" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
});
