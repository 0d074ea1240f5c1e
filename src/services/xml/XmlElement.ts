/** An element without its attributes, which carry no data in myDATA's documents. */
export interface XmlElement {
  /** The local name, without a namespace prefix. */
  readonly name: string;
  /** The character data, untrimmed. Empty when the element has child elements. */
  readonly text: string;
  readonly children: readonly XmlElement[];
}

/** Builds an element from its text or its children. An undefined child is left out. */
export function createElement(
  name: string,
  content: string | readonly (XmlElement | undefined)[],
): XmlElement {
  return typeof content === 'string'
    ? { name, text: content, children: [] }
    : { name, text: '', children: content.filter(child => child !== undefined) };
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find(child => child.name === name);
}

export function findChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter(child => child.name === name) ?? [];
}

/** Returns the trimmed text of child `name`, or undefined when it is absent or blank. */
export function findText(parent: XmlElement | undefined, name: string): string | undefined {
  return findChild(parent, name)?.text.trim() || undefined;
}
