import type { JSX, ReactNode } from 'react';

import { Card } from './Card';
import { FigureRow, type Figure } from './FigureRow';

type SummaryCardProps = { figures: Figure[]; children?: ReactNode };

export function SummaryCard({ figures, children }: SummaryCardProps): JSX.Element {
  return (
    <Card variant="raised">
      <FigureRow figures={figures} />
      {children}
    </Card>
  );
}
