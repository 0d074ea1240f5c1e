import { XmlError } from './XmlError';

const PREDEFINED_ENTITIES = new Map([
  ['lt', '<'],
  ['gt', '>'],
  ['amp', '&'],
  ['quot', '"'],
  ['apos', "'"],
]);
const CHARACTER_REFERENCE = /^#(?:x([0-9a-fA-F]+)|([0-9]+))$/;
/** Joining in chunks keeps memory near the size of the text, however many entities it holds. */
const PARTS_PER_CHUNK = 4096;

export function normalizeLineBreaks(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** Resolves the entities of `rawText`. `sourceIndex` is its position, for error messages. */
export function decodeText(rawText: string, sourceIndex: number): string {
  const text = normalizeLineBreaks(rawText);
  let ampersandIndex = text.indexOf('&');
  if (ampersandIndex === -1) {
    return text;
  }
  const chunks: string[] = [];
  let parts: string[] = [];
  let index = 0;
  while (ampersandIndex !== -1) {
    const semicolonIndex = text.indexOf(';', ampersandIndex);
    const character =
      semicolonIndex === -1
        ? undefined
        : resolveEntity(text.slice(ampersandIndex + 1, semicolonIndex));
    if (character === undefined) {
      throw new XmlError('"&" does not start a known entity', sourceIndex + ampersandIndex);
    }
    parts.push(text.slice(index, ampersandIndex), character);
    if (parts.length >= PARTS_PER_CHUNK) {
      chunks.push(parts.join(''));
      parts = [];
    }
    index = semicolonIndex + 1;
    ampersandIndex = text.indexOf('&', index);
  }
  chunks.push(parts.join(''), text.slice(index));
  return chunks.join('');
}

function resolveEntity(name: string): string | undefined {
  return PREDEFINED_ENTITIES.get(name) ?? resolveCharacterReference(name);
}

function resolveCharacterReference(name: string): string | undefined {
  const [, hexDigits, decimalDigits] = CHARACTER_REFERENCE.exec(name) ?? [];
  const codePoint = hexDigits === undefined ? Number(decimalDigits) : parseInt(hexDigits, 16);
  const isSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  return codePoint > 0 && codePoint <= 0x10ffff && !isSurrogate
    ? String.fromCodePoint(codePoint)
    : undefined;
}
