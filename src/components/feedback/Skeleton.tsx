import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Column, Row } from '@components/layout/Stack';
import { ListGroup } from '@components/lists/ListGroup';
import { colors } from '@theme/colors';
import { radii } from '@theme/metrics';

type SkeletonProps = { height: number; width?: DimensionValue };

export function Skeleton({ height, width = '100%' }: SkeletonProps): JSX.Element {
  return <View aria-hidden style={[styles.block, { height, width }]} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): JSX.Element {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} padding="md">
            <Skeleton height={38} width={38} />
            <Column gap="sm" isFlexible>
              <Skeleton height={14} width={index % 2 === 0 ? '62%' : '48%'} />
              <Skeleton height={10} width="36%" />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.card, backgroundColor: colors.border },
});
