import { darkTheme, lightTheme } from '../themes.js';

// WCAG 2.2 level AA.
const MINIMUM_TEXT_CONTRAST = 4.5;
const MINIMUM_GRAPHIC_CONTRAST = 3;

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'link', 'dangerText', 'positiveText', 'warningText'].flatMap(
    (foreground) =>
      ['background', 'surface', 'inset'].map((background) => [foreground, background]),
  ),
  ['onAccent', 'accent'],
  ['warningText', 'warningBackground'],
  ['positiveText', 'positiveBackground'],
  ['dangerText', 'dangerBackground'],
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has text contrast', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MINIMUM_TEXT_CONTRAST,
    );
  });

  test.each([...Object.values(colors.grades), ...colors.series])(
    'chart color %s has contrast on a card',
    (color) => {
      expect(calculateContrast(color, colors.surface)).toBeGreaterThanOrEqual(
        MINIMUM_GRAPHIC_CONTRAST,
      );
    },
  );
});

test('both themes define the same colors', () => {
  expect(Object.keys(darkTheme.colors)).toEqual(Object.keys(lightTheme.colors));
});
