import { FailureError, getFailure, type Failure } from '../../../domain/failure';
import type { NoteReference, NoteState } from '../../../domain/note';
import type { XmlElement } from '../../xml/XmlElement';
import type { ReceivedResponse } from '../sendRequest';
import { mapHttpFailure } from './mapHttpFailure';
import { parseDocumentResponse, type DocumentPage } from './parseDocumentResponse';
import { parseStatusResponse } from './parseStatusResponse';
import { parseResponseRoot } from './responseRoot';
import { createInvalidResponseError } from './values';

const DOCUMENT_NOT_FOUND_CODE = '104';
const FOREIGN_VAT_CODE = '105';
const UNKNOWN_QR_CODES: readonly (string | undefined)[] = ['806', '807', '808'];
const NOT_PARTY_TEXT = /not authori[sz]ed to view/i;

/** Returns the root element of a successful response, and throws the failure of any other. */
export function readRoot(response: ReceivedResponse): XmlElement {
  if (response.status !== 200) {
    throw new FailureError(mapHttpFailure(response));
  }
  return parseResponseRoot(response.body);
}

export function readNoteState(response: ReceivedResponse, reference: NoteReference): NoteState {
  let state: NoteState;
  try {
    state = parseStatusResponse(readRoot(response));
  } catch (error) {
    throw new FailureError(refineStatusFailure(getFailure(error), response, reference));
  }
  if (!('qrUrl' in reference) && state.mark !== reference.mark) {
    throw createInvalidResponseError(`<invoiceMark> is ${state.mark}, expected ${reference.mark}`);
  }
  return state;
}

export function readDocumentPage(response: ReceivedResponse): DocumentPage {
  try {
    return parseDocumentResponse(readRoot(response));
  } catch (error) {
    const failure = getFailure(error);
    if (isAadeError(failure) && failure.code === DOCUMENT_NOT_FOUND_CODE) {
      return { notes: [], cancelledMarks: [] };
    }
    throw error;
  }
}

/** Returns when the response shows that the credentials are valid and belong to `vat`. */
export function checkVerification(response: ReceivedResponse, vat: string): void {
  try {
    readDocumentPage(response);
  } catch (error) {
    const failure = getFailure(error);
    if (!isAadeError(failure) || failure.code !== FOREIGN_VAT_CODE) {
      throw error;
    }
    // The message names the API user's own VAT number first.
    const ownVat = /(?:^|\D)(\d{9})(?!\d)/.exec(failure.message)?.[1];
    if (ownVat !== vat) {
      throw new FailureError({ kind: 'vatMismatch', ownVat });
    }
  }
}

function refineStatusFailure(
  failure: Failure,
  response: ReceivedResponse,
  reference: NoteReference,
): Failure {
  const isRefusal = failure.kind === 'unauthorized' || isAadeError(failure);
  if (isRefusal && NOT_PARTY_TEXT.test(response.body)) {
    return { kind: 'notParty' };
  }
  if (!isAadeError(failure) || !('qrUrl' in reference)) {
    return failure;
  }
  const isUnknownQr = response.status === 400 || UNKNOWN_QR_CODES.includes(failure.code);
  return isUnknownQr ? { ...failure, kind: 'unknownQr' } : failure;
}

function isAadeError(
  failure: Failure,
): failure is Extract<Failure, { kind: 'refused' | 'platformError' }> {
  return failure.kind === 'refused' || failure.kind === 'platformError';
}
