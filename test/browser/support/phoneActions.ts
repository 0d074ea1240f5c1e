// In this file `phone` is the phone page, or its frame on the index page.

export function tap(phone, name, role = 'button') {
  return phone.getByRole(role, { name, exact: true }).click();
}

export function waitForHeading(phone, name) {
  return phone.getByRole('heading', { name, exact: true }).waitFor();
}

/** Opens the form of `action` from the note's card, and waits for it. */
export async function openForm(phone, action) {
  await tap(phone, action);
  await waitForHeading(phone, action);
}

/** Holds `code` in front of the drawn camera as soon as that is on screen. */
export function scanCode(page, code) {
  return page.waitForFunction(text => window.eftase.scanCode(text), code);
}

/** The type and the actor's VAT number of each event that the simulator holds for `note`. */
export function getEvents(phone, note) {
  return phone.evaluate(
    mark =>
      window.eftase.simulator.getNote({ mark }).events.map(event => [event.type, event.actorVat]),
    note.mark,
  );
}
