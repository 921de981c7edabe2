import KeyRound from 'lucide-react-native/icons/key-round';
import Navigation from 'lucide-react-native/icons/navigation';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { IconTile } from '@components/common/IconTile';
import { Divider } from '@components/layout/Divider';
import { Column, Row } from '@components/layout/Stack';
import { useDirections } from '@hooks/useDirections';
import { getDestination } from '@services/capture/directions';
import { spacing } from '@theme/metrics';
import type { JobYard } from '@typings/api';

export function YardCard({ yard }: { yard: JobYard }): JSX.Element {
  const { t } = useTranslation();
  const openDirections = useDirections();
  return (
    <Card variant="raised">
      <Row isWrapping>
        {yard.gateCode ? (
          <View style={styles.gateCode}>
            <IconTile icon={KeyRound} tone="accent" />
            <View style={styles.gateCodeText}>
              <AppText variant="meta" color="textSecondary">
                {t('job.gateCode')}
              </AppText>
              <AppText variant="title" selectable>
                {yard.gateCode}
              </AppText>
            </View>
          </View>
        ) : null}
        <Button
          size="compact"
          variant="secondary"
          grow={1}
          icon={Navigation}
          label={t('job.navigate')}
          onPress={() => openDirections(getDestination(yard))}
        />
      </Row>
      <Divider />
      <Column gap="xs">
        {yard.notes ? <AppText>{yard.notes}</AppText> : null}
        <AppText variant="meta" color="textSecondary" selectable>
          {yard.address}
        </AppText>
        {yard.clientName && yard.clientName !== yard.name ? (
          <AppText variant="meta" color="textSecondary">
            {t('job.client', { name: yard.clientName })}
          </AppText>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  gateCode: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 8,
    maxWidth: '100%',
  },
  gateCodeText: { flexShrink: 1 },
});
