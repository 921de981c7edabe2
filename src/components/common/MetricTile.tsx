import type { JSX } from 'react';

import { Column, Row } from '@components/layout/Stack';
import { useIsNarrow } from '@hooks/useIsNarrow';
import type { Tone } from '@theme/colors';
import { COMPACT_FONT_SCALE } from '@theme/typography';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';

type MetricTileProps = { icon: IconComponent; value: string; label: string; tone?: Tone };

/** Takes an equal share of the parent `Row`. A narrow screen omits the icon. */
export function MetricTile({ icon, value, label, tone }: MetricTileProps): JSX.Element {
  const isNarrow = useIsNarrow();
  return (
    <Column isFlexible>
      <Card>
        <Row gap="sm">
          {!isNarrow && <IconTile icon={icon} tone={tone} />}
          <Column gap="none" isFlexible>
            <AppText variant="title">{value}</AppText>
            <AppText
              variant="meta"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          </Column>
        </Row>
      </Card>
    </Column>
  );
}
