import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { collectUrl } from '../../src/services/storage/batchWork';
import {
  addNotes,
  collectCodes,
  createDriverPhone,
  getEventCounts,
  getPostedMarks,
} from '../support/batchActions';
import { pressAndroidBack } from '../support/systemEvents';
import { showCodes, tap, tapInOverlay } from '../support/userActions';

async function collectLoad(phone, urls) {
  await phone.launchApp();
  await tap('Scan several');
  await collectCodes(phone, urls);
}

function getUrls(notes) {
  return notes.map(note => note.printedUrl);
}

test('a new code is green and counted, and the camera keeps running', async () => {
  const phone = await createDriverPhone();
  const notes = addNotes(phone, 2);
  await collectLoad(phone, [notes[0].printedUrl]);

  await showCodes(phone, notes[1].printedUrl);

  expect(screen.getByTestId('green-overlay')).toBeOnTheScreen();
  expect(screen.getByText('2 notes scanned')).toBeOnTheScreen();
  expect(phone.services.camera.isActive).toBe(true);
});

test('a repeat has its own overlay and pulse, and is not counted', async () => {
  const phone = await createDriverPhone();
  const [note] = addNotes(phone, 1);
  await collectLoad(phone, [note.printedUrl]);

  await showCodes(phone, note.printedUrl);

  expect(screen.getByText('Already in the load')).toBeOnTheScreen();
  expect(screen.queryByTestId('green-overlay')).not.toBeOnTheScreen();
  expect(phone.services.haptics.pulses).toEqual(['success', 'warning']);
  expect(screen.getByText('1 note scanned')).toBeOnTheScreen();
});

test('a haulier starts 30 notes with 30 scans and 3 taps', async () => {
  const phone = await createDriverPhone('haulier');
  const notes = addNotes(phone, 30);
  await phone.launchApp();

  await tap('Scan several');
  await collectCodes(phone, getUrls(notes));
  await tap('Continue');
  await tap('Start 30 notes');

  expect(screen.getByText('30 of 30 started')).toBeOnTheScreen();
  expect(getPostedMarks(phone)).toEqual(notes.map(note => note.mark));
  expect(phone.simulator.getRequests('documents')).toEqual([]);
});

test('a scanned load is ticked for delivery', async () => {
  const phone = await createDriverPhone();
  const notes = addNotes(phone, 2);
  notes.forEach(note => phone.simulator.registerTransfer(note, phone.companies.issuer));
  await collectLoad(phone, getUrls(notes));

  await tap('Continue');
  await tap('Deliver 2 notes');

  expect(screen.getByText('2 of 2 delivered')).toBeOnTheScreen();
});

test('the 51st code is refused', async () => {
  const phone = await createDriverPhone();
  const [extraUrl, ...urls] = getUrls(addNotes(phone, 51));
  for (const url of urls) {
    await collectUrl(phone.core.store, phone.accounts[0].id, url);
  }
  await phone.launchApp();
  await tap('Scan several (50)');

  await showCodes(phone, extraUrl);

  expect(screen.getByText(/A load holds at most 50 notes/)).toBeOnTheScreen();
  expect(screen.getByText('50 notes scanned')).toBeOnTheScreen();
  expect(screen.queryByTestId('green-overlay')).not.toBeOnTheScreen();
});

describe('the collected codes', () => {
  async function collectTwoNotes() {
    const phone = await createDriverPhone();
    await collectLoad(phone, getUrls(addNotes(phone, 2)));
    return phone;
  }

  test('survive leaving the screen', async () => {
    await collectTwoNotes();

    await tap('Continue');
    await tap('Back');
    await tap('Close');
    await tap('Accounts', 'tab');
    await tap('Scan', 'tab');
    await tap('Scan several (2)');

    expect(screen.getByText('2 notes scanned')).toBeOnTheScreen();
  });

  test('survive a restart', async () => {
    const phone = await collectTwoNotes();

    await phone.restartApp();
    await tap('Scan several (2)');
    await tap('Continue');

    expect(screen.getByRole('button', { name: 'Start 2 notes' })).toBeEnabled();
  });

  test('are cleared after a confirmation', async () => {
    await collectTwoNotes();

    await tap('Clear');
    expect(screen.getByText('Clear the scanned notes?')).toBeOnTheScreen();
    await tapInOverlay('Clear');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  test('are cleared by their run', async () => {
    await collectTwoNotes();

    await tap('Continue');
    await tap('Start 2 notes');
    await tap('Done');

    expect(screen.getByRole('button', { name: 'Scan several' })).toBeOnTheScreen();
  });
});

describe('a note reached by AADE’s code and by its provider’s', () => {
  async function collectBothCodes(login, settings = {}) {
    const phone = await createDriverPhone(login);
    Object.assign(phone.simulator.settings, settings);
    const note = phone.simulator.addNote({ provider: 'xml' });
    await collectLoad(phone, [note.qrUrl, note.printedUrl]);
    await tap('Continue');
    return { phone, note };
  }

  test('is one row, and is declared once', async () => {
    const { note } = await collectBothCodes('issuer');

    await tap('Start 1 note');

    expect(screen.getByText('1 of 1 started')).toBeOnTheScreen();
    expect(getEventCounts([note])).toEqual([1]);
  });

  test('is declared once although AADE hides that the two are one', async () => {
    const { phone, note } = await collectBothCodes('haulier');

    await tap('Start 2 notes');

    expect(screen.getByText('1 of 1 started')).toBeOnTheScreen();
    expect(getPostedMarks(phone)).toEqual([note.mark]);
  });

  test('is declared once when it is hidden and AADE records the first request late', async () => {
    const { phone, note } = await collectBothCodes('haulier');
    phone.simulator.addFault({ kind: 'recordedLate', delayMs: 30_000 }, { call: 'declaration' });

    await tap('Start 2 notes');
    await tap('Resume (1)');

    expect(getPostedMarks(phone)).toEqual([note.mark]);
  });

  test('is one row for a haulier when the provider names AADE’s URL', async () => {
    const { phone, note } = await collectBothCodes('haulier', { acceptsProviderLinks: false });

    await tap('Start 1 note');

    expect(getPostedMarks(phone)).toEqual([note.mark]);
  });
});

test("Android's Back leaves the mode and keeps the codes", async () => {
  const platformOs = jest.replaceProperty(Platform, 'OS', 'android');
  const phone = await createDriverPhone();
  await collectLoad(phone, getUrls(addNotes(phone, 1)));

  await pressAndroidBack();
  platformOs.restore();

  expect(screen.getByRole('button', { name: 'Scan several (1)' })).toBeOnTheScreen();
});
