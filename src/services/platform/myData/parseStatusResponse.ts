import type { NoteState } from '../../../domain/note';
import { findChildren, type XmlElement } from '../../xml/XmlElement';
import { mapStatus } from './mapStatus';
import { parseHistory } from './parseHistory';
import { checkRootName } from './responseRoot';
import { readRequiredMark, readRequiredText } from './values';

export const STATUS_ROOT_NAMES = ['GetDeliveryNoteStatusResponse', 'DeliveryNoteStatusResponse'];

export function parseStatusResponse(root: XmlElement): NoteState {
  checkRootName(root, STATUS_ROOT_NAMES);
  const mark = readRequiredMark(root, 'invoiceMark');
  const statusText = readRequiredText(root, 'status');
  const movements = parseHistory(findChildren(root, 'lifecycleHistory'), mark);
  return { mark, status: mapStatus(statusText, movements), statusText, movements };
}
