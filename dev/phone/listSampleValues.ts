import type { SamplePlatform } from '../platform/createSamplePlatform';

export interface SampleSection {
  title: string;
  data: { label: string; value: string }[];
}

/** Lists every value that a tester types or pastes: the test logins and the sample links. */
export function listSampleValues({ companies, notes, groups }: SamplePlatform): SampleSection[] {
  const loginSections = Object.entries(companies).map(([role, company]) => ({
    title: `${company.name} (${role})`,
    data: [
      { label: 'API username', value: company.apiUser },
      { label: 'API key', value: company.apiKey },
      { label: 'VAT', value: company.vat },
    ],
  }));
  return [
    ...loginSections,
    {
      title: 'Notes',
      data: Object.entries(notes).map(([label, note]) => ({ label, value: note.printedUrl })),
    },
    {
      title: 'Groups',
      data: Object.entries(groups).map(([label, group]) => ({ label, value: group.qrUrl })),
    },
  ];
}
