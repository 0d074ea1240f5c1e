import { screen } from '@testing-library/react-native';
import { READ_LOCK_MS } from '../../src/domain/ScanFrameFilter';
import { DECLARE_LOCK_MS } from '../../src/components/DeclareButton';
import { updateDefaults } from '../../src/services/storage/accountDefaults';
import { advanceTime, createPhone } from './renderApp';
import { scanCode, showCodes } from './userActions';

/** A phone whose account remembers a vehicle, so that a batch needs no typing. */
export async function createDriverPhone(login = 'issuer') {
  const phone = await createPhone([login]);
  await updateDefaults(phone.core.store, phone.accounts[0].id, () => ({
    recentVehicles: [{ vehiclePlate: 'HKP4821', transportType: 'privateTruck' }],
  }));
  return phone;
}

export function addNotes({ simulator }, count, options = {}) {
  return Array.from({ length: count }, () => simulator.addNote(options));
}

/** Launches the app and scans the code of a new group of `notes`. */
export async function openGroup(phone, notes, groupOptions = {}) {
  const group = phone.simulator.addGroup(notes, groupOptions);
  await phone.launchApp();
  await scanCode(phone, group.qrUrl);
  await advanceTime(DECLARE_LOCK_MS);
  return group;
}

/** Scans each of `urls` in "Scan several" as soon as the read lock allows. */
export async function collectCodes(phone, urls) {
  for (const url of urls) {
    await showCodes(phone, url);
    await advanceTime(READ_LOCK_MS);
  }
}

/** A batch row's label starts with its MARK while the phone holds no content for the note. */
export function getBatchRow(note) {
  return screen.getByLabelText(new RegExp(`^${note.mark}, `));
}

export function getEventCounts(notes) {
  return notes.map(note => note.events.length);
}

/** The MARK of each POST that left the phone, in order. */
export function getPostedMarks({ simulator }) {
  return simulator.getRequests('declaration').map(request => request.noteMark);
}
