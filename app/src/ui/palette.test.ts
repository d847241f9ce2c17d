import { describe, expect, test } from 'vitest';
import { palettes, statusTones } from './palette';

/** As WCAG 2.2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
const tones = Object.values(statusTones);

const text = [
  ...pairs(['ink', 'inkSoft', 'accent'], ['ground', 'surface', ...tones.map(({ tint }) => tint)]),
  ...pairs(['good', 'warn', 'danger'], ['ground', 'surface', 'sunken']),
  ...pairs(['onAccent'], ['accent', 'danger']),
  ...tones.map(({ ink, tint }) => [ink, tint]),
  ['onCloth', 'cloth'],
];
const shapes = [...pairs(['outline', 'turmeric'], ['ground', 'surface']), ['accent', 'line']];

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s theme', (_, colors) => {
  const below =
    (least) =>
    ([ink, ground]) =>
      contrast(colors[ink], colors[ground]) < least;

  test('gives text a contrast of 4.5', () => expect(text.filter(below(4.5))).toEqual([]));
  test('gives edges, stars and bars a contrast of 3', () => expect(shapes.filter(below(3))).toEqual([]));
});
