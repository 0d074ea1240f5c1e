import type { Fault, FaultScope } from '../../platform/simulator/faults';

export interface FaultPreset {
  label: string;
  fault: Fault;
  scope?: FaultScope;
}

const NEXT_DECLARATION: FaultScope = { call: 'declaration', count: 1 };

export const FAULT_PRESETS: Record<string, FaultPreset[]> = {
  'Every request': [
    { label: 'Offline', fault: { kind: 'offline' } },
    { label: 'No answer', fault: { kind: 'stall' } },
    { label: 'Key refused (401)', fault: { kind: 'httpError', status: 401 } },
    { label: 'Key refused (403)', fault: { kind: 'httpError', status: 403 } },
    { label: 'Rate limit (429)', fault: { kind: 'httpError', status: 429 } },
    { label: 'Server error (500)', fault: { kind: 'httpError', status: 500 } },
    { label: 'Unavailable (503)', fault: { kind: 'httpError', status: 503 } },
  ],
  'Document calls': [
    {
      label: 'Goods rate-limited',
      fault: { kind: 'httpError', status: 429 },
      scope: { call: 'documents' },
    },
  ],
  'Next declaration': [
    {
      label: 'Refused (102)',
      fault: { kind: 'businessError', code: 102, message: 'The VAT number is not active' },
      scope: NEXT_DECLARATION,
    },
    { label: 'Never arrives', fault: { kind: 'offline' }, scope: NEXT_DECLARATION },
    { label: 'Recorded, answer lost', fault: { kind: 'lostResponse' }, scope: NEXT_DECLARATION },
    { label: 'Recorded, then 502', fault: { kind: 'recordedWith502' }, scope: NEXT_DECLARATION },
    {
      label: 'Recorded 25 s late',
      fault: { kind: 'recordedLate', delayMs: 25_000 },
      scope: NEXT_DECLARATION,
    },
  ],
};
