import { useState, type ReactElement } from 'react';
import { COMPANIES } from '../../platform/samples/companies';
import { Card } from './Card';

const LOGINS = [
  { company: COMPANIES.issuer, role: 'Issuer with its own van' },
  { company: COMPANIES.haulier, role: 'Haulier' },
  { company: COMPANIES.recipient, role: 'Recipient' },
];

export function LoginsCard(): ReactElement {
  const [copiedValue, setCopiedValue] = useState<string>();

  async function copyValue(value: string): Promise<void> {
    await navigator.clipboard.writeText(value);
    setCopiedValue(value);
  }

  return (
    <Card
      icon="key-outline"
      title="Test logins"
      accessory={<small>{copiedValue ? 'Copied' : 'Click a value to copy it'}</small>}
    >
      <table className="logins">
        <thead>
          <tr>
            <th>Company</th>
            <th>VAT</th>
            <th>API username</th>
            <th>API key</th>
          </tr>
        </thead>
        <tbody>
          {LOGINS.map(({ company, role }) => (
            <tr key={company.vat}>
              <td>
                <b>{company.name}</b>
                <small>{role}</small>
              </td>
              {[company.vat, company.apiUser, company.apiKey].map(value => (
                <td key={value}>
                  <button
                    title={value}
                    aria-pressed={value === copiedValue}
                    onClick={() => copyValue(value)}
                  >
                    {value}
                  </button>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </Card>
  );
}
