import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createPallets } from '../../dev/platform/samples/goods';
import { darkPalette, lightPalette } from '../../src/theme/palette';
import { getContrastRatio } from '../support/contrast';
import { deliverAsHaulier, openNote, openStartForm, startAs } from '../support/noteScenarios';
import { createPhone } from '../support/renderApp';
import { getAnnouncements, getHeading, queryHeading } from '../support/screenQueries';
import { pressAndroidBack, pullToRefresh, setColorScheme } from '../support/systemEvents';
import { tap } from '../support/userActions';

async function launchWith(logins) {
  await (await createPhone(logins)).launchApp();
}

/** Each function launches the app and leaves it on the named screen. */
const SCREENS = Object.entries({
  'first run': () => launchWith([]),
  Scan: async () => {
    await openNote();
    await tap('Back');
  },
  'Paste link': async () => {
    await launchWith(['issuer']);
    await tap('Paste link');
    await tap('Open note');
  },
  Accounts: async () => {
    await launchWith(['issuer', 'haulier']);
    await tap('Accounts', 'tab');
  },
  'Add Account with errors': async () => {
    await launchWith([]);
    await tap('Add account');
    await tap('Test and save');
  },
  'Note Card': () => openNote({ prepare: deliverAsHaulier({ outcome: 'NONE' }) }),
  'not-a-party': () => openNote({ logins: ['haulier', 'issuer'] }),
  'Movement Detail': async () => {
    await openNote({ prepare: startAs('haulier') });
    await tap(/^Transport started/);
  },
  'Start with a sheet': async () => {
    await openStartForm();
    await tap(/^Transport type/);
  },
  'unconfirmed Start': async () => {
    const { simulator } = await openStartForm();
    simulator.addFault({ kind: 'offline' }, { call: 'declaration' });
    await tap('Start transport');
  },
  'partial delivery': async () => {
    await openNote({ prepare: startAs('issuer', { packages: createPallets(2) }) });
    await tap('Declare delivery');
    await tap('Partial', 'radio');
    await tap('Decrease Pallets');
  },
  'Reject with its dialog': async () => {
    await openNote({ logins: ['recipient'] });
    await tap('Reject the whole delivery');
    await tap('Wrong goods', 'radio');
    await tap('Reject the whole delivery');
  },
});

function findVisibleElements(predicate) {
  return screen.UNSAFE_root.findAll(
    element =>
      typeof element.type === 'string' && predicate(element) && !isHiddenFromAccessibility(element),
  );
}

function describeControl({ type, props }) {
  return {
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
  };
}

/** The background colours of `element` and its ancestors, the outermost first. */
function getFills(element) {
  if (!element) {
    return [];
  }
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : {};
  const fill = style?.backgroundColor;
  return [...getFills(element.parent), ...(/^(#|rgba)/.test(fill) ? [fill] : [])];
}

function describeText(element) {
  const { color } = StyleSheet.flatten(element.props.style);
  return { text: element.props.children, ratio: getContrastRatio(color, ...getFills(element)) };
}

test.each(SCREENS)('every control on %s has a role and a label', async (_name, openScreen) => {
  await openScreen();

  const controls = findVisibleElements(
    ({ type, props }) => type === 'TextInput' || props.onClick !== undefined,
  ).map(describeControl);

  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('in the %s theme', (scheme, palette) => {
  test("the palette follows the phone's appearance", async () => {
    setColorScheme(scheme);

    await launchWith(['issuer']);

    expect(getHeading('Recent notes')).toHaveStyle({ color: palette.textPrimary });
  });

  test.each(SCREENS)('every text on %s reaches 4.5:1 on its fill', async (_name, openScreen) => {
    setColorScheme(scheme);
    await openScreen();

    const texts = findVisibleElements(({ type }) => type === 'Text').map(describeText);

    expect(texts).not.toHaveLength(0);
    expect(texts.filter(({ ratio }) => ratio < 4.5)).toEqual([]);
  });
});

test('a read and the status that follows it are announced', async () => {
  await openNote();

  expect(getAnnouncements()).toEqual(['Delivery note read', 'Status: Issued']);
});

test('a refresh announces the status only when it has changed', async () => {
  const { simulator, note } = await openNote();

  await pullToRefresh();
  simulator.cancelNote(note);
  await pullToRefresh();

  expect(getAnnouncements().slice(1)).toEqual(['Status: Issued', 'Status: Cancelled']);
});

test('a toast is announced', async () => {
  await openStartForm();

  await tap('Start transport');

  expect(getAnnouncements()).toContain('Declared to AADE: Transport started');
});

describe("Android's Back", () => {
  test('closes a sheet before the screen below it', async () => {
    await openNote({ prepare: startAs('issuer') });
    await tap('As carrier');

    await pressAndroidBack();
    expect(queryHeading('Your role on this note')).toBeNull();
    expect(getHeading('In transit')).toBeOnTheScreen();

    await pressAndroidBack();
    expect(getHeading('Recent notes')).toBeOnTheScreen();
  });

  test('asks before it leaves a changed form, and a second Back keeps the form', async () => {
    await openStartForm();

    await pressAndroidBack();
    expect(getHeading('Discard your changes?')).toBeOnTheScreen();

    await pressAndroidBack();
    expect(queryHeading('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Vehicle plate')).toHaveDisplayValue('HKP4821');
  });
});
