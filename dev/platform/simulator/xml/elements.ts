const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>';
export const SCHEMA_NAMESPACES =
  'xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xmlns:xsd="http://www.w3.org/2001/XMLSchema"';

export function escapeText(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** Returns an empty string when `value` is undefined. */
export function writeField(name: string, value: string | number | boolean | undefined): string {
  return value === undefined ? '' : `<${name}>${escapeText(String(value))}</${name}>`;
}

/** `children` are XML fragments. Those that are `false` or undefined are left out. */
export function writeElement(name: string, children: (string | false | undefined)[]): string {
  return `<${name}>${children.filter(Boolean).join('')}</${name}>`;
}

export function writeDocument(rootName: string, namespaces: string, children: string[]): string {
  return `${XML_DECLARATION}\r\n<${rootName} ${namespaces}>${children.join('')}</${rootName}>`;
}
