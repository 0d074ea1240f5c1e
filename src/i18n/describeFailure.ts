import type { TFunction } from 'i18next';
import type { Failure } from '../domain/failure';
import type { en } from './en';
import { formatRetryTime } from './formatters';

/** What the user was doing. It decides the words for "no connection" and for a refused key. */
export type Operation = 'verify' | 'read' | 'send';

export interface FailureText {
  message: string;
  detail?: string;
}

type Explanation = keyof (typeof en)['aadeError'];

const ERROR_CODES: Record<Exclude<Explanation, 'other'>, number[]> = {
  badRequest: [100, 101, 823, 824],
  inactiveVat: [102],
  documentNotFound: [104],
  notAuthorizedForVat: [105],
  wrongStatus: [800, 802, 822, 828, 834],
  recipientOnly: [803],
  cannotBeRejected: [804],
  notDeliveryNote: [805],
  unknownQr: [806, 807, 808],
  cancelled: [809, 821, 825],
  rejected: [810],
  completed: [811, 826],
  failed: [812],
  notStarted: [813, 827],
  packagesMissing: [814],
  packageType: [815],
  packageCount: [816],
  carrierOnly: [817, 818, 830, 832],
  alreadyDelivered: [819],
  groupExpired: [820],
  issuerOnly: [829],
  alreadyPartial: [831],
  notCarrierOrRecipient: [833],
};

function findExplanation(code: string | undefined): Explanation | undefined {
  const entry = Object.entries(ERROR_CODES).find(([, codes]) => codes.includes(Number(code)));
  return entry?.[0] as Explanation | undefined;
}

/** AADE's own text and code, which the user can quote to an accountant. */
function quoteAade(t: TFunction, { code, message }: { code?: string; message: string }): string {
  return code ? t('failure.quoteWithCode', { code, message }) : t('failure.quote', { message });
}

export function describeFailure(t: TFunction, failure: Failure, operation: Operation): FailureText {
  switch (failure.kind) {
    case 'offline':
      return { message: t(`failure.offline.${operation}`) };
    case 'unauthorized':
      return operation === 'verify'
        ? { message: t('failure.credentialsRefused'), detail: t('failure.credentialsHint') }
        : { message: t('failure.keyRefused') };
    case 'rateLimited':
      return { message: t('failure.rateLimited', { time: formatRetryTime(failure.retryAt) }) };
    case 'vatMismatch':
      return {
        message: t('failure.vatMismatch'),
        detail: failure.ownVat ? t('failure.ownVat', { vat: failure.ownVat }) : undefined,
      };
    case 'refused':
      return {
        message: t(`aadeError.${findExplanation(failure.code) ?? 'other'}`),
        detail: quoteAade(t, failure),
      };
    case 'unknownQr':
      return { message: t('aadeError.unknownQr'), detail: quoteAade(t, failure) };
    case 'platformError':
      return { message: t('failure.platformError'), detail: quoteAade(t, failure) };
    default:
      return { message: t(`failure.${failure.kind}`) };
  }
}
