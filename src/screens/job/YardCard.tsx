import KeyRound from 'lucide-react-native/icons/key-round';
import Navigation from 'lucide-react-native/icons/navigation';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { IconTile } from '@components/common/IconTile';
import { Divider } from '@components/layout/Divider';
import { Column, Row } from '@components/layout/Stack';
import { useDirections } from '@hooks/useDirections';
import type { JobYard } from '@typings/api';
import { joinDetails } from '@utils/format';

export function YardCard({ yard }: { yard: JobYard }): JSX.Element {
  const { t } = useTranslation();
  const openDirections = useDirections();
  return (
    <Card variant="raised">
      <Row justify="space-between" isWrapping>
        {yard.gateCode ? (
          <Row>
            <IconTile icon={KeyRound} tone="accent" />
            <Column gap="none">
              <AppText variant="meta" color="textSecondary">
                {t('job.gateCode')}
              </AppText>
              <AppText variant="title" selectable>
                {yard.gateCode}
              </AppText>
            </Column>
          </Row>
        ) : null}
        <Button
          size="compact"
          variant="secondary"
          grow={yard.gateCode ? 0 : 1}
          icon={Navigation}
          label={t('job.navigate')}
          onPress={() => openDirections(yard)}
        />
      </Row>
      <Divider />
      <Column gap="xs">
        {yard.notes ? <AppText>{yard.notes}</AppText> : null}
        <AppText variant="meta" color="textSecondary" selectable>
          {joinDetails(yard.address, yard.clientName !== yard.name && yard.clientName)}
        </AppText>
      </Column>
    </Card>
  );
}
