import type { XmlElement } from './XmlElement';

/** Group 1 is a surrogate pair. Any other match is a control character or is not allowed in XML. */
const PAIR_OR_FORBIDDEN_CHARACTER =
  /([\ud800-\udbff][\udc00-\udfff])|[^\t\n\r -~\u00a0-\ud7ff\ue000-\ufffd]/g;

/** Returns `root` as a document without a namespace. Control characters are dropped from text. */
export function serializeXml(root: XmlElement): string {
  return `<?xml version="1.0" encoding="utf-8"?>${serializeElement(root)}`;
}

function serializeElement({ name, text, children }: XmlElement): string {
  return `<${name}>${escapeText(text)}${children.map(serializeElement).join('')}</${name}>`;
}

function escapeText(text: string): string {
  return text
    .replace(PAIR_OR_FORBIDDEN_CHARACTER, '$1')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\r/g, '&#13;');
}
