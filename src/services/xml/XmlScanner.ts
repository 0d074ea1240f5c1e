import { XmlError } from './XmlError';

const FIRST_NON_ASCII_LETTER = 0xc0;
const IS_ASCII_NAME_CHARACTER = Array.from({ length: FIRST_NON_ASCII_LETTER }, (_, code) =>
  /[\w:.-]/.test(String.fromCharCode(code)),
);

/**
 * A cursor over XML source. It moves by index and never slices the remaining input, because
 * Hermes copies a substring where V8 shares it.
 */
export class XmlScanner {
  index = 0;

  constructor(private readonly source: string) {}

  isAtEnd(): boolean {
    return this.index >= this.source.length;
  }

  /** Returns the character `offset` positions ahead, or an empty string past the end. */
  peekCharacter(offset: number): string {
    return this.source.charAt(this.index + offset);
  }

  /** Moves past `literal` if it comes next, and tells whether it did. */
  skipLiteral(literal: string): boolean {
    const isNext = this.source.startsWith(literal, this.index);
    if (isNext) {
      this.index += literal.length;
    }
    return isNext;
  }

  expectLiteral(literal: string): void {
    if (!this.skipLiteral(literal)) {
      throw this.createError(`expected "${literal}"`);
    }
  }

  skipWhiteSpace(): void {
    const { source } = this;
    let { index } = this;
    while (index < source.length && isWhiteSpace(source.charCodeAt(index))) {
      index += 1;
    }
    this.index = index;
  }

  readName(): string {
    const { source, index: startIndex } = this;
    let index = startIndex;
    while (index < source.length && isNameCharacter(source.charCodeAt(index))) {
      index += 1;
    }
    if (index === startIndex) {
      throw this.createError('expected a name');
    }
    this.index = index;
    return source.slice(startIndex, index);
  }

  /** Returns the source up to `delimiter`, and stops in front of it. */
  readUntil(delimiter: string): string {
    const startIndex = this.index;
    const endIndex = this.source.indexOf(delimiter, startIndex);
    this.index = endIndex === -1 ? this.source.length : endIndex;
    if (endIndex === -1) {
      throw this.createError(`expected "${delimiter}"`);
    }
    return this.source.slice(startIndex, endIndex);
  }

  /** Returns the source up to `delimiter`, and stops behind it. */
  readThrough(delimiter: string): string {
    const text = this.readUntil(delimiter);
    this.index += delimiter.length;
    return text;
  }

  createError(problem: string): XmlError {
    return new XmlError(this.isAtEnd() ? 'unexpected end of input' : problem, this.index);
  }
}

function isWhiteSpace(code: number): boolean {
  return code === 0x20 || code === 0x0a || code === 0x0d || code === 0x09;
}

function isNameCharacter(code: number): boolean {
  return code >= FIRST_NON_ASCII_LETTER || IS_ASCII_NAME_CHARACTER[code] === true;
}
