/** Returns `[red, green, blue, alpha]` for `#RRGGBB` or `rgba(r, g, b, a)`. */
function parseColor(color) {
  if (/^#[0-9a-f]{6}$/i.test(color)) {
    return [...color.match(/\w\w/g).map(digits => parseInt(digits, 16)), 1];
  }
  if (color.startsWith('rgba(')) {
    return color.match(/[\d.]+/g).map(Number);
  }
  throw new Error(`Color ${color} is neither #RRGGBB nor rgba()`);
}

/** Paints `colors` over white, the first one lowest, and returns `[red, green, blue]`. */
function blendColors(colors) {
  return colors
    .map(parseColor)
    .reduce(
      (below, [red, green, blue, alpha]) =>
        [red, green, blue].map((value, index) => value * alpha + below[index] * (1 - alpha)),
      [255, 255, 255],
    );
}

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of `color` on `fills`, which are listed from the lowest layer up. */
export function getContrastRatio(color, ...fills) {
  const luminances = [fills, [...fills, color]].map(layers => getLuminance(blendColors(layers)));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
