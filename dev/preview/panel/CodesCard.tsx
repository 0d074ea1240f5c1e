import { useState, type ReactElement } from 'react';
import { Icon } from '../Icon';
import type { PhoneHandle } from '../PhoneHandle';
import { QrCode } from '../QrCode';
import { Card } from './Card';
import { getSampleCodes, type CodeCategory } from './sampleCodes';
import { SegmentedControl } from './SegmentedControl';

export function CodesCard({ phone }: { phone: PhoneHandle }): ReactElement {
  const [category, setCategory] = useState<CodeCategory>('Statuses');
  const codesByCategory = getSampleCodes(phone);
  const categories = Object.keys(codesByCategory) as CodeCategory[];
  const { camera, clipboard } = phone.services;

  return (
    <Card
      icon="qrcode-scan"
      title="Sample codes"
      accessory={
        <span className="badge" data-tone={camera.isActive ? 'green' : 'amber'} role="status">
          {camera.isActive
            ? 'Camera is on. Click a code to scan it'
            : 'Camera is not on screen. Open Scan, or copy a link'}
        </span>
      }
    >
      <SegmentedControl
        label="Category"
        options={categories.map((name): [CodeCategory, string] => [name, name])}
        value={category}
        onChange={setCategory}
      />
      <ul className="codes">
        {codesByCategory[category].map(({ title, caption, text, badge }) => (
          <li key={text}>
            <button
              className="code"
              aria-label={`Scan ${title}`}
              disabled={!camera.isActive}
              onClick={() => phone.scanCode(text)}
            >
              <QrCode text={text} />
              <b>{title}</b>
              <small>{caption}</small>
            </button>
            <footer>
              <span className="badge" data-tone={badge.tone}>
                {badge.label}
              </span>
              <button
                title="Copy the link to the phone’s clipboard"
                aria-label={`Copy link of ${title}`}
                aria-pressed={clipboard.text === text}
                onClick={() => clipboard.writeText(text)}
              >
                <Icon name={clipboard.text === text ? 'check' : 'content-copy'} />
              </button>
            </footer>
          </li>
        ))}
      </ul>
    </Card>
  );
}
