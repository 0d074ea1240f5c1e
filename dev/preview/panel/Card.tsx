import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from '../Icon';

interface Props {
  icon: IconName;
  title: string;
  /** Shown at the end of the heading row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({ icon, title, accessory, children }: Props): ReactElement {
  return (
    <section className="card">
      <header>
        <span className="icon-tile">
          <Icon name={icon} />
        </span>
        <h2>{title}</h2>
        {accessory}
      </header>
      {children}
    </section>
  );
}
