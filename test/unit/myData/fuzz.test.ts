import fc from 'fast-check';
import { FailureError } from '../../../src/domain/failure';
import { parseDeclarationResponse } from '../../../src/services/platform/myData/parseDeclarationResponse';
import { parseDocumentResponse } from '../../../src/services/platform/myData/parseDocumentResponse';
import { parseGroupResponse } from '../../../src/services/platform/myData/parseGroupResponse';
import { parseStatusResponse } from '../../../src/services/platform/myData/parseStatusResponse';
import { parseResponseRoot } from '../../../src/services/platform/myData/responseRoot';
import { readFixture } from '../../fixtures/myData/readFixture';

const SETTINGS = { seed: 20260914, numRuns: 1500 };
const insertions = fc.oneof(
  fc.constantFrom(
    '',
    '<',
    '>',
    '</',
    '/>',
    '&',
    '&#',
    '&#x110000;',
    '"',
    '<!--',
    '<![CDATA[',
    '<?',
  ),
  fc.constantFrom('-1', '1e999', '9'.repeat(400), '0000-00-00', '__proto__', '\ud800'),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

describe.each([
  ['statusReturned', parseStatusResponse],
  ['statusWrapped', parseStatusResponse],
  ['documents', parseDocumentResponse],
  ['group', parseGroupResponse],
  ['declarationAccepted', parseDeclarationResponse],
])('the fixture %s', (name, parseResponse) => {
  const xml = readFixture(name).trimEnd();

  function getResultKind(body) {
    try {
      parseResponse(parseResponseRoot(body));
      return 'parsed';
    } catch (error) {
      return error instanceof FailureError ? 'failure' : `crash: ${error}`;
    }
  }

  test('is refused when truncated at any index', () => {
    const kinds = Array.from(xml, (_, index) => getResultKind(xml.slice(0, index)));
    expect(new Set(kinds)).toEqual(new Set(['failure']));
  });

  test('is parsed or refused after random edits of its characters', () => {
    const edit = fc.tuple(fc.noBias(fc.nat(xml.length)), fc.nat(20), insertions);
    fc.assert(
      fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), edits => {
        const body = edits.reduce(
          (text, [index, length, insertion]) =>
            text.slice(0, index) + insertion + text.slice(index + length),
          xml,
        );
        expect(getResultKind(body)).toMatch(/^(parsed|failure)$/);
      }),
      SETTINGS,
    );
  });

  test('is parsed or refused after a random replacement of one value', () => {
    const values = [...xml.matchAll(/>([^<]+)<\//g)];
    fc.assert(
      fc.property(fc.constantFrom(...values), insertions, (match, insertion) => {
        const startIndex = match.index + 1;
        const body = xml.slice(0, startIndex) + insertion + xml.slice(startIndex + match[1].length);
        expect(getResultKind(body)).toMatch(/^(parsed|failure)$/);
      }),
      SETTINGS,
    );
  });
});
