import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { dependencies, version } from '../../package.json';
import { el } from '../../src/i18n/el';
import { darkPalette, lightPalette } from '../../src/theme/palette';
import { createPhone } from '../support/renderApp';
import { tap } from '../support/userActions';

async function openSettings() {
  await tap('Accounts', 'tab');
  await tap('Settings');
}

async function launchAtSettings() {
  const phone = await createPhone(['issuer']);
  await phone.launchApp();
  await openSettings();
  return phone;
}

describe('the language', () => {
  test.each([
    ['el-GR', 'Σάρωση'],
    ['de-DE', 'Scan'],
  ])('follows a phone set to %s', async (locale, tabName) => {
    const phone = await createPhone(['issuer']);
    phone.services.system.locale = locale;

    await phone.launchApp();

    expect(screen.getByRole('tab', { name: tabName })).toBeOnTheScreen();
  });

  test("labels the button above iOS's number pad", async () => {
    const phone = await createPhone([]);
    phone.services.system.locale = 'el-GR';
    await phone.launchApp();

    await tap(el.accounts.add);

    const vatField = screen.getByLabelText(el.accountForm.vat);
    expect(vatField).toHaveProp('inputAccessoryViewButtonLabel', 'Επόμενο');
  });

  test('changes at once, and survives a restart', async () => {
    const phone = await launchAtSettings();

    await tap(/^Language/);
    await tap('Ελληνικά', 'radio');
    expect(screen.getByRole('heading', { name: 'Ρυθμίσεις' })).toBeOnTheScreen();

    await phone.restartApp();
    expect(screen.getByRole('tab', { name: 'Σάρωση' })).toBeOnTheScreen();
  });
});

describe('the appearance', () => {
  afterEach(() => useColorScheme.mockReturnValue('light'));

  test('follows a phone in dark mode', async () => {
    useColorScheme.mockReturnValue('dark');

    await launchAtSettings();

    expect(screen.getByText('Language')).toHaveStyle({ color: darkPalette.textPrimary });
  });

  test('stays light on a phone in dark mode when Light is chosen', async () => {
    useColorScheme.mockReturnValue('dark');
    await launchAtSettings();

    await tap(/^Appearance/);
    await tap('Light', 'radio');

    expect(screen.getByText('Language')).toHaveStyle({ color: lightPalette.textPrimary });
  });

  test('is still dark after a restart when Dark is chosen', async () => {
    const phone = await launchAtSettings();
    await tap(/^Appearance/);
    await tap('Dark', 'radio');

    await phone.restartApp();
    await openSettings();

    expect(screen.getByText('Language')).toHaveStyle({ color: darkPalette.textPrimary });
  });

  test('gives the iOS keyboard the chosen appearance', async () => {
    await launchAtSettings();
    await tap(/^Appearance/);
    await tap('Dark', 'radio');

    await tap('Back');
    await tap('Add account');

    expect(screen.getByLabelText('Company VAT')).toHaveProp('keyboardAppearance', 'dark');
  });
});

test('About gives the version, the independence notice, what is stored and where it is sent', async () => {
  await launchAtSettings();

  await tap(/^About Eftase/);

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText(/independent of the tax authority/)).toBeOnTheScreen();
  expect(screen.getByText('What is stored')).toBeOnTheScreen();
  expect(screen.getByText('Where it is sent')).toBeOnTheScreen();
});

describe('Licences', () => {
  test('lists every dependency in package.json under the licence that it declares', async () => {
    await launchAtSettings();

    await tap(/^Licences/);

    for (const name of Object.keys(dependencies)) {
      const { license } = require(`../../node_modules/${name}/package.json`);
      expect(screen.getByLabelText(`${name}, ${license}`)).toBeOnTheScreen();
    }
  });

  test('shows the text of a licence on a tap', async () => {
    await launchAtSettings();
    await tap(/^Licences/);

    await tap('react, MIT');

    expect(screen.getByText(/Meta Platforms.*Permission is hereby granted/)).toBeOnTheScreen();
  });
});
