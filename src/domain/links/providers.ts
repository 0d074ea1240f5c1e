import { parseHttpsUrl } from './url';

export interface Provider {
  name: string;
  /** Matches the whole host, in lower case. */
  host: RegExp;
  /** Set when the provider does not serve its myDATA XML at the standard `<link>/myDATA`. */
  xmlEndpoint?: 'epsilon';
}

/** The certified e-invoicing providers. Besides AADE's, these are the only hosts contacted. */
const PROVIDERS: readonly Provider[] = [
  { name: 'Impact', host: /^einvoice\.impact\.gr$/ },
  { name: 'SoftOne', host: /^einvoice\.s1ecos\.gr$/ },
  { name: 'Epsilon', host: /^epsilondigital[a-z0-9-]*\.epsilonnet\.gr$/, xmlEndpoint: 'epsilon' },
  { name: 'Entersoft', host: /^e-invoicing\.gr$/ },
  { name: 'iview', host: /^www\.iview\.gr$/ },
  { name: 'Wedoconnect', host: /^mydata\.wedoconnect\.com$/ },
  { name: 'Ilyda', host: /^vs\.gr$/ },
  { name: 'Megasoft', host: /^invoicelink\.megasoft\.gr$/ },
  { name: 'Primer', host: /^mydata\.primer\.gr$/ },
  { name: 'InvoSign', host: /^invosign\.gr$/ },
  { name: 'SBZ', host: /^api\.sbz\.gr$/ },
];

/** Returns the provider when `url` is https on one of the listed hosts. */
export function findProvider(url: string): Provider | undefined {
  const parts = parseHttpsUrl(url);
  return parts && PROVIDERS.find(provider => provider.host.test(parts.host));
}

export function findProviderName(url: string): string | undefined {
  return findProvider(url)?.name;
}
