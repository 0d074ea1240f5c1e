import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { COMPANIES } from '../../dev/platform/samples/companies';
import { advanceTime, createPhone } from '../support/renderApp';
import { getAnnouncements, getHeading } from '../support/screenQueries';
import { fillField, scanCode, tap } from '../support/userActions';

const { name, vat, apiUser, apiKey } = COMPANIES.issuer;
const KEY_HEADER = 'ocp-apim-subscription-key';
const CONSOLE_METHODS = ['log', 'info', 'debug', 'warn', 'error'];

/** Unlike JSON, this includes the message, stack and cause of an Error. */
function serializeValue(value) {
  return inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
}

function getNavigationStates() {
  return screen.UNSAFE_root.findAll(
    ({ props }) => props.route !== undefined && props.navigation !== undefined,
  ).map(({ props }) => props.navigation.getState());
}

/** Everything outside the keychain that could hold the key, by name. */
function getObservableState({ services }) {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const queries = client.getQueryCache().getAll();
  return {
    storage: services.storage.values,
    queries: queries.map(({ queryKey, state }) => ({ queryKey, state })),
    mutations: client
      .getMutationCache()
      .getAll()
      .map(({ state }) => state),
    navigation: getNavigationStates(),
    console: CONSOLE_METHODS.map(method => console[method].mock.calls),
    announcements: getAnnouncements(),
    sharedTexts: services.system.sharedTexts,
    screenTexts: screen.getAllByText(/./).map(({ children }) => children.filter(isString)),
  };
}

function isString(value) {
  return typeof value === 'string';
}

function findLeaks(phone) {
  return Object.entries(getObservableState(phone))
    .filter(([, value]) => serializeValue(value).includes(apiKey))
    .map(([stateName]) => stateName);
}

async function submitAccountForm(prepare) {
  const phone = await createPhone([]);
  prepare?.(phone);
  await phone.launchApp();
  await tap('Add account');
  await fillField('Label', name);
  await fillField('Company VAT', vat);
  await fillField('API username', apiUser);
  await fillField('API key', apiKey);
  await tap('Test and save');
  return phone;
}

async function submitStart() {
  await tap('Start transport');
  await fillField('Vehicle plate', 'HKP4821');
  await tap('Start transport');
}

beforeEach(() => {
  CONSOLE_METHODS.forEach(method => jest.spyOn(console, method));
});

test('the search finds a key that is in storage', async () => {
  const phone = await submitAccountForm();

  phone.services.storage.values.set('leak', apiKey);

  expect(findLeaks(phone)).toEqual(['storage']);
});

test('the key stays in the keychain through adding an account, a scan and a declaration', async () => {
  const phone = await submitAccountForm();
  expect(findLeaks(phone)).toEqual([]);

  await scanCode(phone, phone.simulator.addNote().printedUrl);
  await submitStart();
  await tap('Share');

  expect(getHeading('In transit')).toBeOnTheScreen();
  expect(findLeaks(phone)).toEqual([]);
});

describe.each([
  ['a refusal that quotes the key', { kind: 'businessError', code: 100, message: `Bad ${apiKey}` }],
  ['HTTP 401', { kind: 'httpError', status: 401 }],
  ['HTTP 500', { kind: 'httpError', status: 500 }],
  ['no connection', { kind: 'offline' }],
  ['a stall', { kind: 'stall' }],
])('%s', (_cause, fault) => {
  test('leaks no key during verification', async () => {
    const phone = await submitAccountForm(({ simulator }) => simulator.addFault(fault));
    await advanceTime(20_000);

    expect(findLeaks(phone)).toEqual([]);
  });

  test('leaks no key during a document call and a declaration', async () => {
    const phone = await submitAccountForm();
    phone.simulator.addFault(fault, { call: 'documents' });
    phone.simulator.addFault(fault, { call: 'declaration' });
    await scanCode(phone, phone.simulator.addNote().printedUrl);
    await advanceTime(20_000);

    await submitStart();
    await advanceTime(20_000);

    expect(phone.simulator.getRequests('declaration')).toHaveLength(1);
    expect(findLeaks(phone)).toEqual([]);
  });
});

test('a keychain error that quotes the key is not passed on', async () => {
  const phone = await submitAccountForm(({ services }) => {
    services.keychain.saveKey = (_keyRef, key) => Promise.reject(new Error(`Cannot store ${key}`));
  });

  expect(screen.getByText(/^The phone’s storage failed/)).toBeOnTheScreen();
  expect(findLeaks(phone)).toEqual([]);
});

test("the key goes only to AADE's host, and only in its header", async () => {
  const phone = await submitAccountForm();
  phone.simulator.settings.acceptsProviderLinks = false;

  await scanCode(phone, phone.simulator.addNote({ provider: 'html' }).printedUrl);
  await submitStart();

  expect(phone.simulator.getRequests('provider')).not.toHaveLength(0);
  for (const { headers, ...request } of phone.simulator.getRequests()) {
    const { [KEY_HEADER]: sentKey, ...otherHeaders } = headers;
    const isAade = new URL(request.url).origin === 'https://mydatapi.aade.gr';
    expect(sentKey).toBe(isAade ? apiKey : undefined);
    expect(serializeValue([request, otherHeaders])).not.toContain(apiKey);
  }
});
