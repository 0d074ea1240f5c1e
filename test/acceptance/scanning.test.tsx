import { screen } from '@testing-library/react-native';
import { openNote } from '../support/noteScenarios';
import { advanceTime, createPhone } from '../support/renderApp';
import { getButton, getHeading, getToast, queryButton } from '../support/screenQueries';
import { scanCode, showCodes, tap, tapInOverlay } from '../support/userActions';

const FRAME_INTERVAL_MS = 250;

async function launchOnScan(logins = ['issuer']) {
  const phone = await createPhone(logins);
  await phone.launchApp();
  return phone;
}

/** Keeps `text` in front of the camera for `durationMs`. */
async function holdCode(phone, text, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
    await showCodes(phone, text);
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

function queryOverlay() {
  return screen.queryByTestId('green-overlay');
}

test('check 3: a scanned note shows the green overlay, then its card with the status', async () => {
  const phone = await launchOnScan();

  await showCodes(phone, phone.simulator.addNote().printedUrl);
  expect(queryOverlay()).toBeOnTheScreen();

  await advanceTime(300);
  expect(getHeading('Issued')).toBeOnTheScreen();
});

test('the pulse, the overlay and the status request do not wait for one another', async () => {
  const phone = await launchOnScan();
  phone.simulator.addFault({ kind: 'stall' });

  await showCodes(phone, phone.simulator.addNote().printedUrl);

  expect(queryOverlay()).toBeOnTheScreen();
  expect(phone.services.haptics.pulses).toEqual(['success']);
  expect(phone.simulator.getRequests('status')).toHaveLength(1);
});

test('repeated frames of one code make one status request', async () => {
  const phone = await launchOnScan();
  const { printedUrl } = phone.simulator.addNote();

  await showCodes(phone, printedUrl);
  await showCodes(phone, printedUrl);
  await scanCode(phone, printedUrl);

  expect(phone.simulator.getRequests('status')).toHaveLength(1);
});

test('another code is ignored for 2 s after a read', async () => {
  const phone = await openNote();
  const { printedUrl } = phone.simulator.addNote();
  await tap('Back');

  await advanceTime(1000);
  await showCodes(phone, printedUrl);
  expect(queryOverlay()).toBeNull();

  await advanceTime(400);
  await showCodes(phone, printedUrl);
  expect(queryOverlay()).toBeOnTheScreen();
});

test('the last code is ignored until it has left the frame', async () => {
  const phone = await openNote();
  await advanceTime(10_000);
  await tap('Back');

  await holdCode(phone, phone.note.printedUrl, 4000);
  expect(phone.simulator.getRequests('status')).toHaveLength(1);

  await advanceTime(2000);
  await showCodes(phone, phone.note.printedUrl);
  expect(queryOverlay()).toBeOnTheScreen();
});

test('a note that was read before the last one is not ignored on return to Scan', async () => {
  const phone = await openNote();
  await tap('Back');
  await advanceTime(2000);
  await scanCode(phone, phone.simulator.addNote().printedUrl);
  await advanceTime(2000);
  await tap('Back');

  await showCodes(phone, phone.note.printedUrl);

  expect(queryOverlay()).toBeOnTheScreen();
});

test('a code that left the frame before the camera stopped is read when it restarts', async () => {
  const phone = await openNote();
  await tap('Back');
  await advanceTime(10_000);
  await tap('Accounts', 'tab');
  await tap('Scan', 'tab');

  await showCodes(phone, phone.note.printedUrl);

  expect(queryOverlay()).toBeOnTheScreen();
});

test("on a paper with two codes, AADE's is read", async () => {
  const phone = await launchOnScan();
  const note = phone.simulator.addNote();

  await showCodes(phone, 'https://shop.example/offers', note.qrUrl);
  await advanceTime(300);

  expect(getHeading('Issued')).toBeOnTheScreen();
  expect(phone.simulator.getRequests('status')).toHaveLength(1);
});

test('a text that is no link is refused once, with no green and no request', async () => {
  const phone = await launchOnScan();

  await holdCode(phone, 'WIFI:S:Warehouse;;', 1000);

  expect(getToast()).toHaveTextContent(/Not a delivery note link/);
  expect(phone.services.haptics.pulses).toEqual(['error']);
  expect(phone.simulator.getRequests()).toEqual([]);
});

test('a link that AADE does not know is refused and not kept', async () => {
  const phone = await launchOnScan();

  await showCodes(phone, 'https://shop.example/offers');

  expect(getToast()).toHaveTextContent(/Not a delivery note link/);
  expect(queryOverlay()).toBeNull();
  expect(queryButton(/Not read yet/)).toBeNull();
  expect(phone.simulator.getRequests('provider')).toEqual([]);
});

test('a link of an unlisted provider opens when AADE knows it', async () => {
  await openNote({ noteOptions: { providerUrl: 'https://invoices.example/view/7f3a91c2e4' } });

  expect(getHeading('Issued')).toBeOnTheScreen();
});

test("a link from AADE's test environment says so", async () => {
  const phone = await launchOnScan();

  await showCodes(phone, 'https://mydataapidev.aade.gr/TimologioQR/QRInfo?q=YWJjZGVm');

  expect(getToast()).toHaveTextContent(/other environment/);
});

test('the account chip changes the account that reads the next note', async () => {
  const phone = await launchOnScan(['issuer', 'recipient']);

  await tap('Active account: Kritiki Gi Foods');
  await tapInOverlay(/Marina Market/, 'radio');
  expect(getButton('Active account: Marina Market')).toBeOnTheScreen();

  await scanCode(phone, phone.simulator.addNote().printedUrl);
  const [request] = phone.simulator.getRequests('status');
  expect(request.headers['aade-user-id']).toBe(phone.companies.recipient.apiUser);
});

test('no code is read while the account sheet is open', async () => {
  const phone = await launchOnScan(['issuer', 'recipient']);
  await tap('Active account: Kritiki Gi Foods');

  await scanCode(phone, phone.simulator.addNote().printedUrl);

  expect(phone.simulator.getRequests()).toEqual([]);
});

test('a scanned note is in the recent list, from which it opens with a fresh status', async () => {
  const phone = await openNote();
  await tap('Back');
  phone.simulator.registerTransfer(phone.note, phone.companies.haulier);

  await tap(/Marina Market.*Issued/);

  expect(getHeading('In transit')).toBeOnTheScreen();
});

test('each account has its own recent list', async () => {
  await openNote({ logins: ['issuer', 'haulier'] });
  await tap('Back');

  await tap('Active account: Kritiki Gi Foods');
  await tapInOverlay(/Aigaio Transport/, 'radio');

  expect(queryButton(/Marina Market.*Issued/)).toBeNull();
});
