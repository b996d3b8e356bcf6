import { MD3LightTheme } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from './theme';

const TONES = ['primary', 'neutral', 'success', 'warning', 'error'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors }) => {
  it('assigns every colour role of Paper', () => {
    expect(Object.keys(colors)).toEqual(expect.arrayContaining(Object.keys(MD3LightTheme.colors)));
  });

  it.each([
    ['onHeaderVariant', 'header'],
    ['onPrimary', 'primary'],
    ['inversePrimary', 'inverseSurface'],
    ...TONES.flatMap((tone) =>
      [`${tone}Container`, 'surface', 'background'].map((background) => [tone, background]),
    ),
  ])('has a contrast of at least 4.5 for %s on %s', (text, background) => {
    const luminances = [text, background].map((name) => getLuminance(colors[name]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
