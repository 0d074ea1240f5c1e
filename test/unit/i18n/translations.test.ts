import { ROLES } from '../../../src/domain/account';
import { ACTIONS, PACKAGE_KINDS, TRANSPORT_TYPES } from '../../../src/domain/movement';
import { NEXT_STEPS } from '../../../src/domain/nextStep';
import { NOTE_STATUSES } from '../../../src/domain/note';
import { el } from '../../../src/i18n/el';
import { en } from '../../../src/i18n/en';

/** Returns a Map from each dotted key to its text. */
function flattenTexts(group, prefix = '') {
  return new Map(
    Object.entries(group).flatMap(([name, value]) =>
      typeof value === 'string'
        ? [[prefix + name, value]]
        : [...flattenTexts(value, `${prefix}${name}.`)],
    ),
  );
}

function getPlaceholdersByKey(texts) {
  return Object.fromEntries(
    [...texts].map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

const TEXTS = { en: flattenTexts(en), el: flattenTexts(el) };

test('both languages have the same keys', () => {
  expect([...TEXTS.el.keys()].sort()).toEqual([...TEXTS.en.keys()].sort());
});

test('both languages have the same placeholders in each text', () => {
  expect(getPlaceholdersByKey(TEXTS.el)).toEqual(getPlaceholdersByKey(TEXTS.en));
});

test('no Greek sentence is left in English', () => {
  const untranslated = [...TEXTS.el].filter(
    ([, text]) => text.split(' ').length > 3 && !/\p{Script=Greek}/u.test(text),
  );

  expect(untranslated).toEqual([]);
});

describe.each(['en', 'el'])('in %s', language => {
  const texts = TEXTS[language];

  test('no text is empty', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('every singular form has a plural form', () => {
    const singularKeys = [...texts.keys()].filter(key => key.endsWith('_one'));

    expect(singularKeys.filter(key => !texts.has(key.replace(/_one$/, '_other')))).toEqual([]);
  });

  test.each([
    ['status', [...NOTE_STATUSES, 'unread', 'hidden', 'unconfirmed']],
    ['action', ACTIONS],
    ['movement', ACTIONS],
    ['role', ROLES],
    ['nextStep', NEXT_STEPS],
    ['transportType', TRANSPORT_TYPES],
    ['packageKind', PACKAGE_KINDS],
  ])('every %s has a label of its own', (groupName, values) => {
    const labels = values.map(value => texts.get(`${groupName}.${value}`));

    expect(labels).not.toContain(undefined);
    expect(new Set(labels).size).toBe(values.length);
  });
});
