import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { validateXML } from 'xmllint-wasm';
import { ACTIONS, OUTCOMES, PACKAGE_KINDS, TRANSPORT_TYPES } from '../../src/domain/movement';
import { buildDeclarationRequest } from '../../src/services/platform/myData/buildDeclarationRequest';

const XSD_DIRECTORY = process.env.MYDATA_XSD_DIR;
const SCHEMAS = readdirSync(XSD_DIRECTORY)
  .filter(fileName => fileName.endsWith('.xsd'))
  .map(fileName => ({ fileName, contents: readFileSync(join(XSD_DIRECTORY, fileName), 'utf8') }));

const NOTE = { qrUrl: 'https://invosign.gr/viewinvoice.php?afm=EL047382910&file=ab%2fc' };
const MARK = { mark: '400007310052841' };
const createText = length => 'Ζημιά <b> & "📦"\r\n\u0007'.padEnd(length, 'ω');
const PACKAGE_LISTS = [
  [],
  PACKAGE_KINDS.map((kind, index) => ({ kind, count: index + 1 })),
  [{ kind: 'other', count: 999_999, title: createText(150) }],
];

/** Returns one object for each combination of the values in `options`. */
function combineOptions(options) {
  return Object.entries(options).reduce(
    (combinations, [name, values]) =>
      combinations.flatMap(combination => values.map(value => ({ ...combination, [name]: value }))),
    [{}],
  );
}

const TRANSPORT_OPTIONS = {
  reference: [NOTE],
  vehiclePlate: ['NKT7314', createText(50)],
  transportType: TRANSPORT_TYPES,
  trailerPlate: [undefined, '', 'P40917'],
  carrierVat: ['081726354'],
  packages: PACKAGE_LISTS,
};
const OPTIONS_BY_ACTION = {
  start: TRANSPORT_OPTIONS,
  transfer: TRANSPORT_OPTIONS,
  returnStart: TRANSPORT_OPTIONS,
  delivery: {
    reference: [NOTE],
    outcome: OUTCOMES,
    isRecipientAbsent: [false, true],
    packages: PACKAGE_LISTS,
  },
  receiptConfirm: { reference: [NOTE] },
  reject: { reference: [NOTE, MARK], reason: ['Λάθος είδος', createText(150)] },
  return: { reference: [NOTE] },
};

/** Each schema is named after the path of its call. */
function validateRequests(requests) {
  const schemaName = `${requests[0].path.slice(1)}-v2.0.2.xsd`;
  return validateXML({
    xml: requests.map(({ body }, index) => ({ fileName: `${index}.xml`, contents: body })),
    schema: SCHEMAS.filter(({ fileName }) => fileName === schemaName),
    preload: SCHEMAS.filter(({ fileName }) => fileName !== schemaName),
  });
}

test.each(ACTIONS)("every body of %s is valid against AADE's schema", async action => {
  const requests = combineOptions(OPTIONS_BY_ACTION[action]).map(({ reference, ...fields }) =>
    buildDeclarationRequest(reference, { action, ...fields }),
  );
  expect(await validateRequests(requests)).toMatchObject({ valid: true, errors: [] });
});

test('the validator refuses a reason of 151 characters', async () => {
  const request = buildDeclarationRequest(NOTE, { action: 'reject', reason: 'ω'.repeat(151) });
  expect((await validateRequests([request])).rawOutput).toContain('maxLength');
});
