import { screen } from '@testing-library/react-native';
import { advanceTime, createPhone } from '../support/renderApp';
import { showCodes } from '../support/userActions';

test('check 3: a scanned note shows the green overlay, then its card with the status', async () => {
  const phone = await createPhone(['issuer']);
  const note = phone.simulator.addNote();
  await phone.launchApp();

  await showCodes(phone, note.printedUrl);
  expect(screen.getByTestId('green-overlay')).toBeOnTheScreen();

  await advanceTime(300);
  expect(screen.getByRole('heading', { name: 'Issued' })).toBeOnTheScreen();
});
