import { Children, type ReactElement, type ReactNode } from 'react';

type PanelSectionProps = { title: string; emptyText?: string; children: ReactNode };

export function PanelSection({ title, emptyText, children }: PanelSectionProps): ReactElement {
  return (
    <section className="panel-section">
      <h2>{title}</h2>
      {Children.count(children) > 0 ? children : <p>{emptyText}</p>}
    </section>
  );
}
