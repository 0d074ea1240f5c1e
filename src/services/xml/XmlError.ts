/** The input is not well-formed XML, or exceeds a limit of the parser. */
export class XmlError extends Error {
  constructor(problem: string, index: number) {
    super(`Invalid XML at index ${index}: ${problem}`);
    this.name = 'XmlError';
  }
}
