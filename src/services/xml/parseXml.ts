import { decodeText, normalizeLineBreaks } from './decodeText';
import type { XmlElement } from './XmlElement';
import { XmlError } from './XmlError';
import { XmlScanner } from './XmlScanner';

const MAX_XML_DEPTH = 32;
/** Bounds the memory of the tree. A document response of 20 MB has up to 700,000 elements. */
const MAX_XML_ELEMENT_COUNT = 1_000_000;

const BYTE_ORDER_MARK = '\ufeff';
const NO_CHILDREN: readonly XmlElement[] = [];

/**
 * Returns the root element of `source`. A document that arrives escaped inside a `<string>` root,
 * as .NET services send it, is unwrapped. Throws an XmlError for a DOCTYPE, an unknown entity,
 * mismatched tags, truncated input or an exceeded limit.
 */
export function parseXml(source: string): XmlElement {
  const root = new XmlParser(source).parseDocument();
  const isWrapper = root.name === 'string' && root.text.trimStart().startsWith('<');
  return isWrapper ? new XmlParser(root.text).parseDocument() : root;
}

class XmlParser {
  private readonly scanner: XmlScanner;
  private readonly localNamesByTagName = new Map<string, string>();
  private elementCount = 0;

  constructor(source: string) {
    this.scanner = new XmlScanner(source);
  }

  parseDocument(): XmlElement {
    this.scanner.skipLiteral(BYTE_ORDER_MARK);
    this.skipMarkupOutsideRoot();
    if (this.scanner.peekCharacter(0) === '<' && this.scanner.peekCharacter(1) === '!') {
      throw this.scanner.createError('a DOCTYPE is not allowed');
    }
    const root = this.parseElement(1);
    this.skipMarkupOutsideRoot();
    if (!this.scanner.isAtEnd()) {
      throw this.scanner.createError('unexpected content after the root element');
    }
    return root;
  }

  private parseElement(depth: number): XmlElement {
    const { scanner } = this;
    this.checkLimits(depth);
    scanner.expectLiteral('<');
    const tagName = scanner.readName();
    const name = this.getLocalName(tagName);
    this.skipAttributes();
    if (scanner.peekCharacter(0) === '/') {
      scanner.expectLiteral('/>');
      return { name, text: '', children: NO_CHILDREN };
    }
    scanner.expectLiteral('>');
    const element = this.parseContent(name, depth);
    this.skipEndTag(tagName);
    return element;
  }

  /** Reads from the end of a start tag to the beginning of its end tag. */
  private parseContent(name: string, depth: number): XmlElement {
    const { scanner } = this;
    let text = '';
    let children: XmlElement[] | undefined;
    while (true) {
      const textIndex = scanner.index;
      text += decodeText(scanner.readUntil('<'), textIndex);
      const marker = scanner.peekCharacter(1);
      if (marker === '/') {
        // The copy drops the spare capacity that `push` reserves.
        return children
          ? { name, text: '', children: children.slice() }
          : { name, text, children: NO_CHILDREN };
      }
      if (marker === '!' && scanner.skipLiteral('<![CDATA[')) {
        text += normalizeLineBreaks(scanner.readThrough(']]>'));
      } else if (!this.skipCommentOrInstruction()) {
        children ??= [];
        children.push(this.parseElement(depth + 1));
        // Text beside child elements is dropped, so their indentation need not be collected.
        text = '';
        scanner.skipWhiteSpace();
      }
    }
  }

  /** Elements of one name share one string, which keeps a large tree small. */
  private getLocalName(tagName: string): string {
    let localName = this.localNamesByTagName.get(tagName);
    if (localName === undefined) {
      localName = tagName.slice(tagName.indexOf(':') + 1);
      this.localNamesByTagName.set(tagName, localName);
    }
    return localName;
  }

  private skipAttributes(): void {
    const { scanner } = this;
    scanner.skipWhiteSpace();
    while (scanner.peekCharacter(0) !== '>' && scanner.peekCharacter(0) !== '/') {
      scanner.readName();
      scanner.skipWhiteSpace();
      scanner.expectLiteral('=');
      scanner.skipWhiteSpace();
      const quote = scanner.peekCharacter(0) === "'" ? "'" : '"';
      scanner.expectLiteral(quote);
      if (scanner.readThrough(quote).includes('<')) {
        throw scanner.createError('an attribute value contains "<"');
      }
      scanner.skipWhiteSpace();
    }
  }

  private skipEndTag(tagName: string): void {
    const { scanner } = this;
    scanner.expectLiteral('</');
    const isNameEqual = scanner.skipLiteral(tagName);
    scanner.skipWhiteSpace();
    if (!isNameEqual || !scanner.skipLiteral('>')) {
      throw scanner.createError(`expected the end tag of <${tagName}>`);
    }
  }

  private skipMarkupOutsideRoot(): void {
    do {
      this.scanner.skipWhiteSpace();
    } while (this.skipCommentOrInstruction());
  }

  /** Tells whether a comment, a processing instruction or the XML declaration was skipped. */
  private skipCommentOrInstruction(): boolean {
    const { scanner } = this;
    const marker = scanner.peekCharacter(1);
    if (marker === '!' && scanner.skipLiteral('<!--')) {
      scanner.readThrough('-->');
      return true;
    }
    if (marker === '?' && scanner.skipLiteral('<?')) {
      scanner.readThrough('?>');
      return true;
    }
    return false;
  }

  private checkLimits(depth: number): void {
    this.elementCount += 1;
    if (depth > MAX_XML_DEPTH) {
      throw new XmlError(`depth exceeds ${MAX_XML_DEPTH}`, this.scanner.index);
    }
    if (this.elementCount > MAX_XML_ELEMENT_COUNT) {
      throw new XmlError(`element count exceeds ${MAX_XML_ELEMENT_COUNT}`, this.scanner.index);
    }
  }
}
