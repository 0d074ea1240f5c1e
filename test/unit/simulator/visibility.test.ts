import {
  createSimulator,
  haulier,
  issuer,
  postTransfer,
  readFields,
  recipient,
  requestStatus,
  sendRequest,
} from './support';

let simulator;

beforeEach(() => {
  simulator = createSimulator();
});

test.each([issuer, recipient])('$name reads the status of its note', async company => {
  const response = await requestStatus(simulator, company, simulator.addNote());

  expect(readFields(response, 'status')).toEqual(['REGISTERED']);
});

test('a haulier that the note does not name is refused', async () => {
  const response = await requestStatus(simulator, haulier, simulator.addNote());

  expect(response).toMatchObject({
    status: 401,
    body: expect.stringContaining('not authorized to view'),
  });
});

test('a haulier reads the status after its start', async () => {
  const note = simulator.addNote();
  await postTransfer(simulator, haulier, note);

  expect(readFields(await requestStatus(simulator, haulier, note), 'status')).toEqual([
    'IN_TRANSIT',
  ]);
});

test('a named carrier reads the status before its start', async () => {
  const note = simulator.addNote({ namedCarrier: haulier });

  expect((await requestStatus(simulator, haulier, note)).status).toBe(200);
});

test('a carrier gets no document', async () => {
  simulator.addNote({ namedCarrier: haulier });

  const response = await sendRequest(simulator, haulier, 'RequestDocs?mark=0');

  expect(readFields(response, 'mark')).toEqual([]);
});

test.each([
  ['an unknown key', 'unknown-key', 403],
  ["another user's key", haulier.apiKey, 401],
])('%s is refused', async (_, apiKey, expectedStatus) => {
  const response = await requestStatus(simulator, { ...issuer, apiKey }, simulator.addNote());

  expect(response.status).toBe(expectedStatus);
});

test('a QR URL that is encoded twice gets 807', async () => {
  const path = `GetDeliveryNoteStatus?qrUrl=${encodeURIComponent(simulator.addNote().qrUrl)}`;

  expect(readFields(await sendRequest(simulator, issuer, path), 'code')).toEqual(['807']);
});

test.each([
  [true, []],
  [false, ['807']],
])('with acceptsProviderLinks %s a provider link gets the codes %j', async (accepts, codes) => {
  simulator.settings.acceptsProviderLinks = accepts;

  const response = await requestStatus(simulator, issuer, simulator.addNote({ provider: 'xml' }));

  expect(readFields(response, 'code')).toEqual(codes);
});

test.each([
  ['xml', 200],
  ['html', 404],
  ['down', 503],
])('the myDATA path of provider "%s" answers %i', async (provider, expectedStatus) => {
  const note = simulator.addNote({ provider });

  const response = await sendRequest(simulator, issuer, `${note.printedUrl}/myDATA`);

  expect(response.status).toBe(expectedStatus);
});

test('an expired group gets 820', async () => {
  const { groupId } = simulator.addGroup([simulator.addNote()], { isExpired: true });

  const response = await sendRequest(simulator, issuer, `RequestGroupQRDetails?groupId=${groupId}`);

  expect(readFields(response, 'code')).toEqual(['820']);
});
