import { FailureError, type Failure } from '../../../domain/failure';
import { parseXml } from '../../xml/parseXml';
import { findChild, findChildren, findText, type XmlElement } from '../../xml/XmlElement';
import { XmlError } from '../../xml/XmlError';
import { createInvalidResponseError } from './values';

/** With these statuses AADE refused the request before it recorded anything. */
const REFUSAL_STATUS_CODES = ['ValidationError', 'XMLSyntaxError'];

/** Parses a response body. Throws the failure when it is unreadable or is an error response. */
export function parseResponseRoot(body: string): XmlElement {
  const root = parseBody(body);
  const failure = findResponseFailure(root);
  if (failure) {
    throw new FailureError(failure);
  }
  return root;
}

export function checkRootName(root: XmlElement, expectedNames: readonly string[]): void {
  if (!expectedNames.includes(root.name)) {
    throw createInvalidResponseError(`Root is <${root.name}>, expected <${expectedNames[0]}>`);
  }
}

/** Returns the error that a `ResponseDoc` reports, or undefined for any other document. */
export function findResponseFailure(root: XmlElement): Failure | undefined {
  const responses = root.name === 'ResponseDoc' ? findChildren(root, 'response') : [];
  const statusCodes = responses.map(response => findText(response, 'statusCode') ?? '');
  const errors = responses.flatMap(response =>
    findChildren(findChild(response, 'errors'), 'error'),
  );
  if (errors.length === 0 && statusCodes.every(statusCode => statusCode === 'Success')) {
    return undefined;
  }
  const isRefusal = statusCodes.every(statusCode => REFUSAL_STATUS_CODES.includes(statusCode));
  const messages = errors.flatMap(error => findText(error, 'message') ?? []);
  return {
    kind: isRefusal ? 'refused' : 'platformError',
    code: errors.map(error => findText(error, 'code')).find(code => code !== undefined),
    message: messages.join('\n') || `statusCode is "${statusCodes.join(', ')}"`,
  };
}

function parseBody(body: string): XmlElement {
  if (body === '') {
    throw createInvalidResponseError('The body is empty');
  }
  try {
    return parseXml(body);
  } catch (error) {
    throw error instanceof XmlError ? createInvalidResponseError(error.message) : error;
  }
}
