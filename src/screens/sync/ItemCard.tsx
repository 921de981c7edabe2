import type { JSX, ReactNode } from 'react';

import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { IconTile } from '@components/common/IconTile';
import { Column, Row } from '@components/layout/Stack';
import type { SyncItem } from '@services/sync/types';
import type { Tone } from '@theme/colors';

import { useItemLabel } from './useItemLabel';

type ItemCardProps = { item: SyncItem; tone: Tone; children: ReactNode };

export function ItemCard({ item, tone, children }: ItemCardProps): JSX.Element {
  const { icon, name, savedAt } = useItemLabel(item);
  return (
    <Card>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column gap="xxs" isFlexible>
          <AppText variant="row">{name}</AppText>
          <AppText variant="meta" color="textSecondary">
            {savedAt}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
