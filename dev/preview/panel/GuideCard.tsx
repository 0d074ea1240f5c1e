import type { ReactElement } from 'react';
import { COMPANIES } from '../../platform/samples/companies';
import { Card } from './Card';

export function GuideCard(): ReactElement {
  return (
    <Card icon="flag-checkered" title="Try this">
      <ol className="guide">
        <li>
          <span>
            Click the <b>Ready to load</b> code below to scan it, then tap <b>Start transport</b>{' '}
            and send the form.
          </span>
        </li>
        <li>
          <span>
            The van has arrived. Tap <b>Declare delivery</b> and send it as a full delivery.
          </span>
        </li>
        <li>
          <span>
            Tap <b>Scan next</b>, then the company name, and pick <b>{COMPANIES.recipient.name}</b>.
            Scan the same code and tap <b>Confirm receipt</b>.
          </span>
        </li>
      </ol>
    </Card>
  );
}
