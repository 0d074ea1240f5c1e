import { getUrlKey } from '../../../src/domain/links/urlKey';

const KEY = getUrlKey('https://vs.gr/iv?q=ab%2fc%2b');

test.each([
  'https://vs.gr/iv?q=ab%2Fc%2B',
  'https://vs.gr/iv?q=ab/c+',
  'HTTPS://VS.GR/iv?q=ab%2fc%2b',
])('%s has the same key', url => {
  expect(getUrlKey(url)).toBe(KEY);
});

test.each([
  'https://vs.gr/IV?q=ab%2fc%2b',
  'https://vs.gr/iv?q=AB%2fc%2b',
  'https://vs.gr/iv?q=ab%252fc%252b',
])('%s has another key', url => {
  expect(getUrlKey(url)).not.toBe(KEY);
});

test('a malformed escape stays in the key', () => {
  expect(getUrlKey('https://vs.gr/%E0%A4/%2f/100%')).toBe('https://vs.gr/%E0%A4///100%');
});
