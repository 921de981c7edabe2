import { Children, Fragment, isValidElement, type JSX, type ReactNode } from 'react';

import { Card } from '@components/common/Card';
import { Divider } from '@components/layout/Divider';
import { useIncrementalItems } from '@hooks/useIncrementalItems';

type ListGroupProps = { children: ReactNode };

const INITIAL_ROW_COUNT = 12;

/** A card of rows with dividers between them. For an unbounded row count, use `CardList`. */
export function ListGroup({ children }: ListGroupProps): JSX.Element {
  const rows = useIncrementalItems(
    Children.toArray(children).filter(isValidElement),
    INITIAL_ROW_COUNT,
  );
  return (
    <Card variant="flush">
      {rows.map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
