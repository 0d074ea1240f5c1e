import { BUTTON_COLORS } from '../../../src/components/Button';
import { darkPalette, lightPalette } from '../../../src/theme/palette';
import { getContrastRatio } from '../../support/contrast';

const MIN_TEXT_RATIO = 4.5;
const MIN_OUTLINE_RATIO = 3;
const PAGE_FILLS = ['background', 'surface', 'inputBackground'];

function combineNames(colorNames, fillNames) {
  return colorNames.flatMap(colorName => fillNames.map(fillName => [colorName, fillName]));
}

/** A translucent scanner fill is measured over white: the camera is pointed at paper. */
const TEXT_PAIRS = [
  ...combineNames(
    ['textPrimary', 'textSecondary', 'textTertiary', 'textIdentifier', 'onPrimaryContainer'],
    PAGE_FILLS,
  ),
  ...combineNames(['onFill', 'onHeaderSecondary'], ['headerBackground', 'scannerBackground']),
  ...combineNames(['onFill'], ['primary', 'success', 'destructive', 'repeat']),
  ...combineNames(['onFill'], ['scannerScrim', 'scannerControl']),
  ...Object.values(BUTTON_COLORS).map(({ text, fill }) => [text, fill]),
  ['onPrimaryContainer', 'primaryContainer'],
  ['plateText', 'plateFill'],
];

const OUTLINE_PAIRS = [
  ...combineNames(['outline'], PAGE_FILLS),
  ...combineNames(['primary'], ['background', 'surface']),
  ['success', 'surface'],
];

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('the ratio of %s on white is %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('in the %s theme', (_themeName, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s reaches 4.5:1', (text, fill) => {
    expect(getContrastRatio(palette[text], palette[fill])).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  test.each(Object.entries(palette.tones))(
    '%s text reaches 4.5:1 on its own fill and on the page',
    (_toneName, { text, fill }) => {
      for (const fillColor of [fill, palette.background, palette.surface]) {
        expect(getContrastRatio(text, fillColor)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
      }
    },
  );

  test.each(['scannerSuccess', 'scannerRepeat'])('the caption on %s reaches 4.5:1', overlay => {
    const ratio = getContrastRatio(palette.onFill, palette.scannerScrim, palette[overlay]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  test.each(OUTLINE_PAIRS)('the %s outline on %s reaches 3:1', (outline, fill) => {
    const ratio = getContrastRatio(palette[outline], palette[fill]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_OUTLINE_RATIO);
  });
});
