import { findProvider } from '../../../domain/links/providers';
import { parseHttpsUrl } from '../../../domain/links/url';

/** `/fd/<32 hex digits>:<n>` or `/DocViewer/<uuid>`. The groups are the five parts of the UUID. */
const EPSILON_PATH =
  /^\/(?:fd|DocViewer)\/([\da-f]{8})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{12})(?![\da-f])/i;

/** Returns the URL at which the provider serves the link's document as myDATA XML. */
export function getXmlUrl(providerUrl: string): string {
  const epsilonUrl =
    findProvider(providerUrl)?.xmlEndpoint === 'epsilon' ? findEpsilonUrl(providerUrl) : undefined;
  const [link = ''] = providerUrl.split('#');
  return epsilonUrl ?? `${link.replace(/\/$/, '')}/myDATA`;
}

function findEpsilonUrl(providerUrl: string): string | undefined {
  const parts = parseHttpsUrl(providerUrl);
  const documentId = parts && EPSILON_PATH.exec(parts.path)?.slice(1).join('-');
  return (
    documentId && `https://${parts.host}/filedocument/getfile?fileType=3&documentId=${documentId}`
  );
}
