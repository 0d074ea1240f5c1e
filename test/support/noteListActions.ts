import { screen } from '@testing-library/react-native';
import { loadContent } from '../../src/services/notes/loadContent';
import { readNote } from '../../src/services/notes/readNote';
import { tap } from './userActions';

const ROW_LABEL = /^(?!Options for ).+, ΔΑ.(\d+) · /;

/** Stores `notes` with their content before the launch, as if scanned one a minute, in order. */
export async function storeNotes({ core, accounts: [account] }, notes) {
  for (const note of notes) {
    await readNote(core, account, { url: note.printedUrl });
    await loadContent(core, account, note.mark);
    jest.advanceTimersByTime(60_000);
  }
}

/** Launches the app and opens Notes at `segment`. */
export async function openNoteList(phone, segment = 'Scanned') {
  await phone.launchApp();
  await tap('See all');
  await tap(new RegExp(`^${segment}`), 'tab');
}

/** The document number of each mounted row, from the top. */
export function getListedNumbers() {
  return screen
    .queryAllByLabelText(ROW_LABEL)
    .map(row => ROW_LABEL.exec(row.props.accessibilityLabel)[1]);
}

export function getNumbers(notes) {
  return notes.map(note => note.serialNumber);
}

export function getListRow(note) {
  return screen.getByLabelText(new RegExp(`, ΔΑ.${note.serialNumber} · `));
}
