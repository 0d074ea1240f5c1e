import { saveAccountForm } from '../../../src/services/accounts/saveAccountForm';
import { queryKeys } from '../../../src/services/queryKeys';
import { records } from '../../../src/services/storage/records';
import fixture from '../../fixtures/storage/format1.json';
import { createPhone, failWrites, FIXTURE_ENTRIES } from './testPhone';

const [inactive, active] = fixture.accounts;
let phone;

const listKeys = ({ id }) => [...phone.storage.values.keys()].filter(key => key.includes(id));
const listKeyRefs = () => [...phone.keychain.values.keys()];
const readAccounts = () => phone.core.store.read(records.accounts);
const buildValues = ({ label, vat, apiUser }) => ({ label, vat, apiUser, apiKey: 'new-key' });

beforeEach(async () => {
  jest.useFakeTimers();
  phone = createPhone(FIXTURE_ENTRIES);
  fixture.accounts.forEach(({ keyRef }) => phone.keychain.values.set(keyRef, 'key'));
  await phone.launchApp();
});

describe('deleting an account', () => {
  test('removes its key', async () => {
    await phone.core.accounts.removeAccount(active);
    expect(listKeyRefs()).toEqual([inactive.keyRef]);
  });

  test('removes its records', async () => {
    await phone.core.accounts.removeAccount(active);
    expect(listKeys(active)).toEqual([]);
  });

  test('removes its queries', async () => {
    await phone.core.notes.readIndex(active);
    await phone.core.accounts.removeAccount(active);
    expect(
      phone.core.queryClient.getQueriesData({ queryKey: queryKeys.account(active.id) }),
    ).toEqual([]);
  });

  test("leaves the other account's records", async () => {
    const keys = listKeys(inactive);
    await phone.core.accounts.removeAccount(active);
    expect(listKeys(inactive)).toEqual(keys);
  });

  test('activates the first remaining account', async () => {
    await phone.core.accounts.removeAccount(active);
    expect(await readAccounts()).toEqual([{ ...inactive, isActive: true }]);
  });

  test('drops a late write', async () => {
    await phone.core.accounts.removeAccount(active);
    await phone.core.notes.updateNote(active, { mark: '1' }, () => ({}));
    expect(listKeys(active)).toEqual([]);
  });

  test('refuses a late edit, and keeps no key for it', async () => {
    await phone.core.accounts.removeAccount(active);
    await expect(phone.core.accounts.saveAccount(buildValues(active), active)).rejects.toThrow();
    expect(listKeyRefs()).toEqual([inactive.keyRef]);
  });

  test('leaves an account that can be written when the deletion fails', async () => {
    const endFault = failWrites(phone.storage, 'accounts');
    await expect(phone.core.accounts.removeAccount(active)).rejects.toThrow();
    endFault();

    await phone.core.notes.updateNote(active, { mark: '1' }, () => ({}));
    expect(listKeys(active)).not.toEqual([]);
  });
});

describe('saving an account', () => {
  test('a new key replaces the old one', async () => {
    const saved = await phone.core.accounts.saveAccount(buildValues(active), active);
    expect(listKeyRefs()).toEqual([inactive.keyRef, saved.keyRef]);
  });

  test('a new key keeps the records', async () => {
    const keys = listKeys(active);
    const saved = await phone.core.accounts.saveAccount(buildValues(active), active);
    expect(listKeys(saved)).toEqual(keys);
  });

  test('a new VAT removes the records', async () => {
    await phone.core.accounts.saveAccount({ ...buildValues(active), vat: '996543216' }, active);
    expect(listKeys(active)).toEqual([]);
  });

  test('a new VAT is reported as saved although the old records cannot be removed', async () => {
    jest.spyOn(phone.storage, 'multiRemove').mockRejectedValue(new Error('Disk error'));
    const values = { ...buildValues(active), vat: '996543216' };
    await expect(phone.core.accounts.saveAccount(values, active)).resolves.toMatchObject({
      vat: '996543216',
    });
  });

  test('a failed write keeps the old key and no other', async () => {
    phone.storage.failsWrites = true;
    await expect(phone.core.accounts.saveAccount(buildValues(active), active)).rejects.toThrow();
    expect(listKeyRefs()).toEqual([inactive.keyRef, active.keyRef]);
  });

  test('a form aborted during verification saves nothing', async () => {
    const { vat, apiUser, apiKey } = phone.companies.recipient;
    const controller = new AbortController();
    const saving = saveAccountForm(
      phone.core,
      { label: 'Market', vat, apiUser, apiKey },
      undefined,
      controller.signal,
    );
    controller.abort();
    await saving;
    expect(await readAccounts()).toEqual(fixture.accounts);
  });
});

describe('an orphaned key', () => {
  beforeEach(() => {
    phone.keychain.values.set('orphan', 'key');
  });

  test('is removed', async () => {
    await phone.core.accounts.removeOrphanedKeys();
    expect(listKeyRefs()).toEqual([inactive.keyRef, active.keyRef]);
  });

  test('stays after a failed start-up', async () => {
    phone.storage.failsReads = true;
    await expect(phone.launchApp()).rejects.toThrow();
    phone.storage.failsReads = false;
    await phone.core.accounts.removeOrphanedKeys();
    expect(listKeyRefs()).toHaveLength(3);
  });

  test('stays after a start-up with a corrupt account list', async () => {
    phone.storage.values.set('accounts', '[');
    await phone.launchApp();
    await phone.core.accounts.removeOrphanedKeys();
    expect(listKeyRefs()).toHaveLength(3);
  });

  test.each([
    ['fails', storage => Object.assign(storage, { failsReads: true })],
    ['is corrupt', storage => storage.values.set('accounts', '[')],
  ])('stays when a later read of the list %s', async (_name, breakStorage) => {
    breakStorage(phone.storage);
    phone.core.queryClient.clear();
    await phone.core.accounts.removeOrphanedKeys();
    expect(listKeyRefs()).toHaveLength(3);
  });
});
