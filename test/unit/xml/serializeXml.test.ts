import { serializeXml } from '../../../src/services/xml/serializeXml';
import { createElement } from '../../../src/services/xml/XmlElement';

const DECLARATION = '<?xml version="1.0" encoding="utf-8"?>';

test('children are written in order, without the undefined ones', () => {
  const root = createElement('a', [createElement('c', '1'), undefined, createElement('b', '2')]);
  expect(serializeXml(root)).toBe(`${DECLARATION}<a><c>1</c><b>2</b></a>`);
});

test.each([
  ['escapes markup', '</a> & ]]>', '&lt;/a&gt; &amp; ]]&gt;'],
  ['keeps Greek, quotes and emoji', `"Σπασμένο" '📦'`, `"Σπασμένο" '📦'`],
  ['drops control characters', 'a\0\u0008\u001b\u007f\u0085b', 'ab'],
  ['drops unpaired surrogates', 'a\udce6b\ud83d', 'ab'],
])('text output %s', (_, text, expected) => {
  expect(serializeXml(createElement('a', text))).toBe(`${DECLARATION}<a>${expected}</a>`);
});
