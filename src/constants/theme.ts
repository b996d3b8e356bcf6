import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

const LIGHT_PALETTE = {
  header: '#005D6B',
  primary: '#00707F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9EFF2',
  background: '#F0F3F4',
  surface: '#FFFFFF',
  onSurface: '#142023',
  onSurfaceVariant: '#526468',
  outline: '#74868A',
  outlineVariant: '#E1E7E9',
  success: '#17703D',
  successContainer: '#DCF2E3',
  warning: '#7D5200',
  warningContainer: '#FFEFCC',
  error: '#B3261E',
  errorContainer: '#FCE5E2',
  inverseSurface: '#222E31',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  header: '#0B3037',
  primary: '#62D0DF',
  onPrimary: '#00333B',
  primaryContainer: '#123F47',
  background: '#0E1517',
  surface: '#1A2427',
  onSurface: '#E4ECEE',
  onSurfaceVariant: '#9FB1B5',
  outline: '#7C8E92',
  outlineVariant: '#2A373B',
  success: '#77D69A',
  successContainer: '#143623',
  warning: '#F2C366',
  warningContainer: '#3D2E0B',
  error: '#FFB3AB',
  errorContainer: '#4A1A16',
  inverseSurface: '#E4ECEE',
};

// prettier-ignore
const OUTPUT_COLORS = {
  light: ['#00707F', '#B86200', '#6A4FC2', '#B8336A', '#3F7D20', '#1F63C6', '#7A5C3E', '#5B6B8C'],
  dark: ['#62D0DF', '#F5A94E', '#B9A5FF', '#FF93BD', '#9BD770', '#8AB8FF', '#D4B595', '#B0BDD9'],
};

const FONTS = configureFonts({
  config: {
    displaySmall: { fontSize: 40, lineHeight: 48, fontWeight: '500', letterSpacing: 0 },
    headlineSmall: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: 0 },
    titleLarge: { fontSize: 20, lineHeight: 26, fontWeight: '500', letterSpacing: 0 },
    titleMedium: { fontSize: 17, lineHeight: 24, fontWeight: '700', letterSpacing: 0 },
    titleSmall: { fontSize: 16, lineHeight: 22, fontWeight: '500', letterSpacing: 0 },
    bodyLarge: { letterSpacing: 0 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
    labelLarge: { fontSize: 15, letterSpacing: 0 },
    labelMedium: { letterSpacing: 0 },
    labelSmall: { letterSpacing: 0 },
  },
});

/** Assigns every colour role of Paper, so that none of its default purple remains. */
function createTheme(baseTheme: MD3Theme) {
  const palette = baseTheme.dark ? DARK_PALETTE : LIGHT_PALETTE;
  const inversePalette = baseTheme.dark ? LIGHT_PALETTE : DARK_PALETTE;
  const { primary, onPrimary, primaryContainer, surface } = palette;
  return {
    ...baseTheme,
    fonts: FONTS,
    cardShadow: '0 1px 3px rgba(0, 0, 0, 0.08)',
    outputColors: baseTheme.dark ? OUTPUT_COLORS.dark : OUTPUT_COLORS.light,
    colors: {
      ...palette,
      onHeader: '#FFFFFF',
      onHeaderVariant: '#CFE6EA',
      headerSuccess: DARK_PALETTE.success,
      headerWarning: DARK_PALETTE.warning,
      neutral: palette.onSurfaceVariant,
      neutralContainer: palette.outlineVariant,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      onError: surface,
      onErrorContainer: palette.error,
      onBackground: palette.onSurface,
      surfaceVariant: palette.outlineVariant,
      surfaceDisabled: palette.outlineVariant,
      onSurfaceDisabled: palette.outline,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      inverseSuccess: inversePalette.success,
      inverseError: inversePalette.error,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme);
export const DARK_THEME = createTheme(MD3DarkTheme);

export type AppTheme = typeof LIGHT_THEME;
export type ColorName = Exclude<keyof AppTheme['colors'], 'elevation'>;

/** Each tone has a colour of its name and a `<tone>Container` background. */
export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'error';
