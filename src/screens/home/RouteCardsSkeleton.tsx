import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@components/common/Card';
import { Skeleton } from '@components/feedback/Skeleton';
import { Column, Row } from '@components/layout/Stack';

const CARD_COUNT = 3;

export function RouteCardsSkeleton(): JSX.Element {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Column>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index}>
            <Row>
              <Skeleton height={44} width={44} />
              <Column gap="sm" isFlexible>
                <Skeleton height={14} width="48%" />
                <Skeleton height={10} width="66%" />
              </Column>
            </Row>
            <Skeleton height={8} />
            <Skeleton height={12} width="34%" />
          </Card>
        ))}
      </Column>
    </View>
  );
}
