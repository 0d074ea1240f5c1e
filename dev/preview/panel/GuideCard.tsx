import type { ReactElement } from 'react';
import { COMPANIES } from '../../platform/samples/companies';
import { Card } from './Card';

export function GuideCard(): ReactElement {
  return (
    <Card icon="flag-checkered" title="Try this">
      <ol className="guide">
        <li>
          <span>
            Click the <b>Ready to load</b> code below to scan it, then tap <b>Start transport</b>.
          </span>
        </li>
        <li>
          <span>
            The van has arrived. Tap <b>Declare delivery</b> and send it as a full delivery.
          </span>
        </li>
        <li>
          <span>
            In Accounts, pick <b>{COMPANIES.recipient.name}</b>. Scan the same code and tap{' '}
            <b>Confirm receipt</b>.
          </span>
        </li>
      </ol>
    </Card>
  );
}
