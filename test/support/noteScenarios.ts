import { createPhone } from './renderApp';
import { fillField, scanCode, tap } from './userActions';

/**
 * Launches a phone with `logins` and scans a new note. `prepare` runs before the launch, with the
 * phone and the note, to add history or faults.
 */
export async function openNote({ logins = ['issuer'], noteOptions, prepare } = {}) {
  const phone = await createPhone(logins);
  const note = phone.simulator.addNote(noteOptions);
  await prepare?.(phone, note);
  await phone.launchApp();
  await scanCode(phone, note.printedUrl);
  return { ...phone, note };
}

/** A `prepare` step: the company with `login` has started the transport. */
export function startAs(login, details) {
  return ({ simulator, companies }, note) =>
    simulator.registerTransfer(note, companies[login], details);
}

/** A `prepare` step: the haulier has started the transport and declared its outcome. */
export function deliverAsHaulier(details) {
  return ({ simulator, companies }, note) => {
    simulator.registerTransfer(note, companies.haulier);
    simulator.confirmOutcome(note, companies.haulier, details);
  };
}

/** Opens the issuer's Start form for a new note, with a plate typed in. */
export async function openStartForm(options) {
  const phone = await openNote(options);
  await tap('Start transport');
  await fillField('Vehicle plate', 'HKP4821');
  return phone;
}

/** Returns the number of declarations that left the phone, including those that a fault dropped. */
export function getSentCount({ simulator }) {
  return simulator.getRequests('declaration').length;
}
