import {getTheme, THEME_IDS} from '../../styles/themes';

const MIN_CONTRAST_RATIO = 4.5;
const THEMES = THEME_IDS.flatMap(id => [
  getTheme(id, 'light'),
  getTheme(id, 'dark'),
]);

const COLOR_PAIRS = [
  ...['text', 'textMuted', 'accent', 'danger', 'streak'].flatMap(foreground =>
    ['background', 'surface', 'accentSoft'].map(background => [
      foreground,
      background,
    ]),
  ),
  ['onAccent', 'accent'],
  ['danger', 'dangerSoft'],
  ['text', 'dangerSoft'],
  ['text', 'border'],
  ['text', 'skyTop'],
  ['text', 'skyBottom'],
  ['background', 'text'],
  ['background', 'danger'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(COLOR_PAIRS)(
  'reaches 4.5:1 for %s on %s in all 24 variants',
  (foreground, background) => {
    const failingThemes = THEMES.filter(
      ({colors}) =>
        calculateContrastRatio(colors[foreground], colors[background]) <
        MIN_CONTRAST_RATIO,
    );

    expect(failingThemes).toEqual([]);
  },
);

it('gives each of the 12 themes its own scene', () => {
  expect(new Set(THEMES.map(theme => theme.scene)).size).toBe(12);
});

it('uses the first theme for an unknown id', () => {
  expect(getTheme(99, 'dark')).toBe(getTheme(1, 'dark'));
});
