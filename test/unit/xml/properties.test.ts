import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';
import { parseXml } from '../../../src/services/xml/parseXml';
import { serializeXml } from '../../../src/services/xml/serializeXml';
import { createElement } from '../../../src/services/xml/XmlElement';
import { XmlError } from '../../../src/services/xml/XmlError';

const SETTINGS = { seed: 20260914, numRuns: 1000 };

const joinItems = item => fc.array(item, { maxLength: 6 }).map(items => items.join(''));
const names = fc.constantFrom('a', 'invoice', 'line-2', '_x.y', 'Είδος');
const texts = joinItems(fc.constantFrom(...'aΩ📦 \t\r\n<>&"\';', ']]>', '&amp;', '<!--'));
const sourceTexts = joinItems(
  fc.constantFrom(
    ...['x', 'Ω', '📦', ' ', '\n', '\r\n', '\r', '>', '"', ';'],
    ...['&lt;', '&gt;', '&amp;', '&quot;', '&apos;', '&#13;', '&#913;', '&#x1F4E6;'],
    ...['<![CDATA[<b>&amp;\r\n]]>', '<!-- <c> -->', '<?target data?>'],
  ),
);

const { tree: trees } = fc.letrec(tie => ({
  tree: fc
    .tuple(names, fc.oneof({ maxDepth: 4 }, texts, fc.array(tie('tree'), { maxLength: 4 })))
    .map(([name, content]) => createElement(name, content)),
}));

const { element: sourceElements } = fc.letrec(tie => ({
  element: fc
    .tuple(
      fc.tuple(fc.constantFrom('', 'p:'), names).map(parts => parts.join('')),
      fc.constantFrom('', ' ', ' b="1>2"', `\n b = '/"' p:c="&amp;" `),
      joinItems(fc.oneof({ maxDepth: 3 }, sourceTexts, tie('element'))),
    )
    .map(([name, attributes, content]) =>
      content ? `<${name}${attributes}>${content}</${name} >` : `<${name}${attributes}/>`,
    ),
}));
const documents = sourceElements.map(element => `<root xmlns:p="urn:p">${element}</root>`);

function convertNode(node) {
  const childNodes = Array.from(node.childNodes);
  const children = childNodes.filter(child => child.nodeType === node.ELEMENT_NODE);
  const text = children.length > 0 ? '' : node.textContent;
  return { name: node.localName, text, children: children.map(convertNode) };
}

function parseWithXmldom(xml) {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  return convertNode(parser.parseFromString(xml, 'text/xml').documentElement);
}

test('parseXml reads any well-formed document as xmldom does', () => {
  fc.assert(
    fc.property(documents, xml => {
      expect(parseXml(xml)).toEqual(parseWithXmldom(xml));
    }),
    SETTINGS,
  );
});

test.each([
  ['xmldom', parseWithXmldom],
  ['parseXml', parseXml],
])('%s reads back any tree that serializeXml writes', (_, parse) => {
  fc.assert(
    fc.property(trees, tree => {
      expect(parse(serializeXml(tree))).toEqual(tree);
    }),
    SETTINGS,
  );
});

test('serializeXml writes well-formed XML for any code units', () => {
  const codeUnits = fc.oneof(fc.nat(0xff), fc.integer({ min: 0xd7f0, max: 0xffff }));
  fc.assert(
    fc.property(fc.array(codeUnits), codes => {
      const xml = serializeXml(createElement('a', String.fromCharCode(...codes)));
      expect(xml).toMatch(/^[\t\n -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]*$/u);
      expect(parseWithXmldom(xml)).toEqual(parseXml(xml));
    }),
    SETTINGS,
  );
});

test('parseXml refuses any proper prefix of a document', () => {
  fc.assert(
    fc.property(documents, fc.nat(), (xml, index) => {
      expect(() => parseXml(xml.slice(0, index % xml.length))).toThrow(XmlError);
    }),
    SETTINGS,
  );
});

test('parseXml throws nothing but XmlError on any sequence of markup fragments', () => {
  const fragments = fc.constantFrom(...'<>/&;#x"\'=!?-[] a', '<a>', '</a>', '<![CDATA[', '<!--');
  fc.assert(
    fc.property(fc.array(fragments, { maxLength: 30 }), parts => {
      try {
        parseXml(`<a>${parts.join('')}</a>`);
        return true;
      } catch (error) {
        return error instanceof XmlError;
      }
    }),
    { ...SETTINGS, numRuns: 10_000 },
  );
});
