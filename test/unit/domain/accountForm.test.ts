import {
  changesCredentials,
  createAccountSchema,
  isDuplicateAccount,
} from '../../../src/domain/forms/accountForm';

const VALUES = { label: 'Depot', vat: '998123451', apiUser: 'depot-api', apiKey: 'abc123' };

test('the values are normalised', () => {
  const typed = {
    label: ' Depot ',
    vat: 'EL 998123451',
    apiUser: 'depot-api\n',
    apiKey: ' abc123',
  };
  expect(createAccountSchema(true).validate(typed)).toEqual({ value: VALUES });
});

test.each([
  [{ label: ' ' }, 'labelRequired'],
  [{ label: 'x'.repeat(41) }, 'labelTooLong'],
  [{ vat: '' }, 'vatLength'],
  [{ apiUser: '' }, 'apiUserRequired'],
  [{ apiKey: '' }, 'apiKeyRequired'],
])('%j is refused as %s', (changes, expected) => {
  expect(createAccountSchema(true).validate({ ...VALUES, ...changes }).error.message).toBe(
    expected,
  );
});

test('an edited account needs no key', () => {
  expect(createAccountSchema(false).validate({ ...VALUES, apiKey: '' }).error).toBeUndefined();
});

test('a rename changes no credentials', () => {
  expect(changesCredentials({ ...VALUES, label: 'Office', apiKey: '' }, VALUES)).toBe(false);
});

test('the same user and VAT under another label is a duplicate', () => {
  expect(isDuplicateAccount({ ...VALUES, label: 'Office' }, [VALUES])).toBe(true);
});
