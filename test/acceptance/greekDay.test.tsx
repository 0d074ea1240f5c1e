/** @jest-environment ./test/support/NewYorkEnvironment.js */
import { getListedNumbers, getListRow, openNoteList } from '../support/noteListActions';
import { advanceTime, createPhone } from '../support/renderApp';
import { tap } from '../support/userActions';

test('at 00:02 in Athens, a phone in New York lists the new Greek day', async () => {
  jest.setSystemTime(new Date('2027-01-12T00:02:00+02:00'));
  expect(new Date().toString()).toContain('Jan 11 2027 17:02');
  const phone = await createPhone(['recipient']);
  phone.simulator.addNote({ issueDate: '2027-01-11' });
  const note = phone.simulator.addNote({ issueDate: '2027-01-12' });

  await openNoteList(phone, 'Incoming');

  expect(getListedNumbers()).toEqual([note.serialNumber]);
  expect(getListRow(note)).toHaveAccessibleName(/12 Jan 2027/);
});

test('a refresh after midnight in Athens moves to the new day', async () => {
  jest.setSystemTime(new Date('2027-01-11T23:59:00+02:00'));
  const phone = await createPhone(['recipient']);
  phone.simulator.addNote({ issueDate: '2027-01-11' });
  await openNoteList(phone, 'Incoming');
  await advanceTime(3 * 60_000);
  const note = phone.simulator.addNote({ issueDate: '2027-01-12' });

  await tap('Refresh');

  expect(getListedNumbers()).toEqual([note.serialNumber]);
});
