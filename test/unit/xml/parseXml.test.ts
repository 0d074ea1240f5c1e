import { parseXml } from '../../../src/services/xml/parseXml';
import { XmlError } from '../../../src/services/xml/XmlError';

const CLEAN_XML = '<?xml version="1.0"?>\n<doc>\n  <name>Α &amp;\nΒ</name>\n  <empty/>\n</doc>\n';

function nestElements(depth) {
  return '<a>'.repeat(depth) + '</a>'.repeat(depth);
}

function escapeMarkup(xml) {
  return xml.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

test('a document becomes a tree of names, texts and children', () => {
  expect(parseXml(CLEAN_XML)).toEqual({
    name: 'doc',
    text: '',
    children: [
      { name: 'name', text: 'Α &\nΒ', children: [] },
      { name: 'empty', text: '', children: [] },
    ],
  });
});

test.each([
  ['a byte-order mark', `\ufeff${CLEAN_XML}`],
  ['leading white space', `\r\n  ${CLEAN_XML}`],
  ['CRLF line breaks', CLEAN_XML.replaceAll('\n', '\r\n')],
  ['namespace prefixes', CLEAN_XML.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
  ['attributes', CLEAN_XML.replace('<name>', `<name a="1>2" b = '"/'\n>`)],
  ['comments', CLEAN_XML.replace('Α', '$&<!-- <b> & -->').replace('<doc>', '<!-- c -->$&')],
  ['CDATA', CLEAN_XML.replace('&amp;', '<![CDATA[&]]>')],
  ['character references', CLEAN_XML.replace('Α', '&#913;').replace('Β', '&#x392;')],
  ['the <string> wrapper', `<string xmlns="urn:wrapper">${escapeMarkup(CLEAN_XML)}</string>`],
  ['a byte-order mark in the wrapper', `<string>\ufeff${escapeMarkup(CLEAN_XML)}</string>`],
])('input with %s reads like clean input', (_, xml) => {
  expect(parseXml(xml)).toEqual(parseXml(CLEAN_XML));
});

test('an entity is decoded once', () => {
  expect(parseXml('<a>&amp;lt;</a>').text).toBe('&lt;');
});

test('a <string> root that holds plain text is not unwrapped', () => {
  expect(parseXml('<string>Bad date</string>').text).toBe('Bad date');
});

test('elements nest up to depth 32', () => {
  expect(parseXml(nestElements(32)).name).toBe('a');
});

test.each([
  ['no input', '', 'unexpected end of input'],
  ['plain text', 'Forbidden', 'expected "<"'],
  ['a DOCTYPE', '<!DOCTYPE html><html/>', 'DOCTYPE'],
  ['mismatched tags', '<a><b></a></b>', 'end tag of <b>'],
  ['an end tag with a longer name', '<a></ab>', 'end tag of <a>'],
  ['an unclosed element', '<a><b/>', 'unexpected end of input'],
  ['a truncated wrapped document', '<string>&lt;a&gt;</string>', 'unexpected end of input'],
  ['two roots', '<a/><a/>', 'after the root'],
  ['a bare ampersand', '<a>R & D</a>', 'known entity'],
  ['an HTML entity', '<a>&nbsp;</a>', 'known entity'],
  ['a reference beyond Unicode', '<a>&#x110000;</a>', 'known entity'],
  ['a reference to a surrogate', '<a>&#xD800;</a>', 'known entity'],
  ['an unquoted attribute', '<a b=1/>', 'expected """'],
  ['depth 33', nestElements(33), 'depth exceeds 32'],
])('%s is refused', (_, xml, problem) => {
  expect(() => parseXml(xml)).toThrow(XmlError);
  expect(() => parseXml(xml)).toThrow(problem);
});

// Linear parsing takes well under a second on these inputs, and quadratic parsing takes minutes.
test.each([
  ['siblings', '<b>x</b>'],
  ['entities', '&amp;'],
  ['comments', 'x<!---->'],
  ['CDATA sections', '<![CDATA[x]]>'],
])('500,000 %s are parsed in linear time', (_, fragment) => {
  const startTime = Date.now();
  parseXml(`<a>${fragment.repeat(500_000)}</a>`);
  expect(Date.now() - startTime).toBeLessThan(15_000);
});
