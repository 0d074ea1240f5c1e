import { findChildren, findText, type XmlElement } from '../../xml/XmlElement';
import { checkRootName } from './responseRoot';
import { createInvalidResponseError, readOptionalMark } from './values';

const EVENT_MARK_NAMES = [
  'transferMark',
  'deliveryOutcomeMark',
  'rejectMark',
  'deliveryReturnMark',
];

/** Returns only for a `ResponseDoc` whose one response has the status `Success`. */
export function parseDeclarationResponse(root: XmlElement): { eventMark?: string } {
  checkRootName(root, ['ResponseDoc']);
  const responses = findChildren(root, 'response');
  const [response] = responses;
  if (responses.length !== 1 || findText(response, 'statusCode') !== 'Success') {
    throw createInvalidResponseError(
      `Expected one <response> with statusCode Success, found ${responses.length} responses`,
    );
  }
  const eventMarks = EVENT_MARK_NAMES.map(name => readOptionalMark(response, name));
  return { eventMark: eventMarks.find(eventMark => eventMark !== undefined) };
}
