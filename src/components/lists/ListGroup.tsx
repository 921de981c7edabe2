import { Children, Fragment, isValidElement, type JSX, type ReactNode } from 'react';

import { Card } from '@components/common/Card';
import { Divider } from '@components/layout/Divider';

type ListGroupProps = { children: ReactNode };

/** A card of rows with dividers between them. For an unbounded row count, use `CardList`. */
export function ListGroup({ children }: ListGroupProps): JSX.Element {
  return (
    <Card variant="flush">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
