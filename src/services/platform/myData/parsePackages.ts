import type { Package } from '../../../domain/movement';
import { findText, type XmlElement } from '../../xml/XmlElement';
import { findValueByCode, PACKAGE_KIND_CODES } from './codeLists';
import { readDisplayText, readRequiredNumber } from './values';

/** A packaging type that is not listed counts as `other`. */
export function parsePackages(elements: XmlElement[]): Package[] {
  return elements.map(element => ({
    kind: findValueByCode(PACKAGE_KIND_CODES, findText(element, 'packagingType')) ?? 'other',
    count: readRequiredNumber(element, 'quantity'),
    title: readDisplayText(element, 'otherPackagingTypeTitle'),
  }));
}
