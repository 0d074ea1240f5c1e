import { FailureError } from '../../../domain/failure';
import { findChild, findChildren, findText, type XmlElement } from '../../xml/XmlElement';
import { checkRootName } from './responseRoot';
import { createInvalidResponseError, readNumber } from './values';

export const GROUP_ROOT_NAME = 'RequestGroupQRDetailsResponse';

/** Returns the QR URLs of the group's notes. */
export function parseGroupResponse(root: XmlElement): string[] {
  checkRootName(root, [GROUP_ROOT_NAME]);
  const qrUrls = findChildren(findChild(root, 'qrUrls'), 'qrUrl')
    .map(element => element.text.trim())
    .filter(qrUrl => qrUrl !== '');
  checkGroupStatus(root, qrUrls.length);
  const expectedCount = readNumber(root, 'qrUrlsCount') ?? 0;
  if (qrUrls.length < expectedCount) {
    throw createInvalidResponseError(
      `<qrUrlsCount> is ${expectedCount}, but ${qrUrls.length} URLs are listed`,
    );
  }
  return qrUrls;
}

/** `statusCode` is optional. Without it, a message in place of URLs is the error. */
function checkGroupStatus(root: XmlElement, qrUrlCount: number): void {
  const statusCode = findText(root, 'statusCode');
  const message = findText(root, 'message');
  const isError =
    statusCode === undefined ? message !== undefined && qrUrlCount === 0 : statusCode !== 'Success';
  if (isError) {
    throw new FailureError({
      kind: statusCode === 'TechnicalError' ? 'platformError' : 'refused',
      message: message ?? `statusCode is "${statusCode}"`,
    });
  }
}
