import type { NoteDirection } from '../../../domain/account';
import { getGreekDay } from '../../../domain/greekDay';
import { decodePercent } from '../../../domain/links/url';
import type { NoteReference } from '../../../domain/note';
import type { MyDataRequest } from './MyDataRequest';
import type { ContinuationToken } from './parseDocumentResponse';

/** The filters of a list. Every page of one list repeats the dates of its first page. */
export interface ListFilter extends Partial<ContinuationToken> {
  dateFrom: string;
  dateTo: string;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const DOCUMENT_PATHS: Record<NoteDirection, string> = {
  incoming: '/RequestDocs',
  outgoing: '/RequestTransmittedDocs',
};

export function buildStatusRequest(reference: NoteReference): MyDataRequest {
  // The token in a QR URL is already percent-encoded, and AADE answers 807 to a double encoding.
  return buildGetRequest(
    '/GetDeliveryNoteStatus',
    'qrUrl' in reference
      ? { qrUrl: decodePercent(reference.qrUrl) }
      : { mark: reference.mark, issuerVatNumber: reference.issuerVat || undefined },
  );
}

export function buildGroupRequest(groupId: string): MyDataRequest {
  return buildGetRequest('/RequestGroupQRDetails', { groupId });
}

/** AADE has no identity call. This query selects no document, but checks the key and `vat`. */
export function buildVerifyRequest(vat: string, epochMs: number): MyDataRequest {
  return buildGetRequest(DOCUMENT_PATHS.incoming, {
    mark: '0',
    maxMark: '1',
    ...createListFilter(1, epochMs),
    entityVatNumber: vat,
  });
}

/** The parameter `mark` is exclusive and `maxMark` is inclusive. */
export function buildContentRequest(mark: string, direction: NoteDirection): MyDataRequest {
  return buildGetRequest(DOCUMENT_PATHS[direction], {
    mark: String(Number(mark) - 1),
    maxMark: mark,
  });
}

export function buildListRequest(direction: NoteDirection, filter: ListFilter): MyDataRequest {
  return buildGetRequest(DOCUMENT_PATHS[direction], { mark: '0', ...filter });
}

/** Covers `dayCount` Greek calendar days, up to and including the day of `epochMs`. */
export function createListFilter(dayCount: number, epochMs: number): ListFilter {
  const lastDay = getGreekDay(epochMs);
  const firstDay = new Date(Date.parse(lastDay) - (dayCount - 1) * DAY_MS).toISOString();
  return { dateFrom: formatDay(firstDay), dateTo: formatDay(lastDay) };
}

/** Turns an ISO 8601 date into `dd/MM/yyyy`. */
function formatDay(isoDate: string): string {
  return isoDate.slice(0, 10).split('-').reverse().join('/');
}

function buildGetRequest(
  path: string,
  parameters: Record<string, string | undefined>,
): MyDataRequest {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return { path: `${path}?${pairs.join('&')}` };
}
