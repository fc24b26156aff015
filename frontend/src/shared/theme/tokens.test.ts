import { fills, toneColors } from '@/shared/ui/tones';

import { palettes, type ColorName } from './tokens';

function luminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g)!.map((pair) => {
    const part = parseInt(pair, 16) / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const both = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

type Pair = [ColorName, ColorName];

const onEveryGround = (colors: ColorName[]) =>
  colors.flatMap((color) =>
    (['page', 'tile', 'raised'] as const).map((ground): Pair => [color, ground])
  );

const colorOfClass = (className: string) =>
  className
    .replace('bg-', '')
    .replace(/-(\w)/, (_, letter) => letter.toUpperCase()) as ColorName;

const textPairs: Pair[] = [
  ...onEveryGround(['main', 'secondary', 'action']),
  ...onEveryGround(['onSelected', 'onGood', 'onAttention', 'onDanger']),
  ...Object.values(fills).map((fill): Pair => [
    toneColors[fill.tone],
    colorOfClass(fill.className),
  ]),
  ['onAction', 'action'],
  ['secondary', 'divider'],
  ['page', 'main'],
];

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  test.each(textPairs)('%s text on %s reaches 4.5', (text, fill) => {
    expect(contrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(onEveryGround(['field', 'accent']))(
    'a %s line on %s reaches 3',
    (line, fill) => {
      expect(contrast(colors[line], colors[fill])).toBeGreaterThanOrEqual(3);
    }
  );
});
