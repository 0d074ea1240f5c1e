import { getVisibleContent, type StoredNote } from '../domain/storedNote';
import { useAccounts } from './useAccounts';

/** AADE sends no names in events. The note's parties and the phone's accounts supply them. */
export function useCompanyNames(
  note: StoredNote | undefined,
): (vat: string | undefined) => string | undefined {
  const accounts = useAccounts();
  const content = note && getVisibleContent(note);
  const companies = [
    { vat: content?.issuerVat, label: content?.issuerName },
    { vat: content?.recipientVat, label: content?.recipientName },
    { vat: content?.carrierVat, label: content?.carrierName },
    ...accounts,
  ];
  return vat => companies.find(company => vat && company.vat === vat && company.label)?.label;
}
