import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import { renderSvgIcon } from '../common/AppIcon';

const PAPER_SETTINGS = { icon: renderSvgIcon };

export function ThemeProvider({ children }: { children: ReactNode }) {
  const baseTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  // Paper follows the reduce-motion setting only for its own default theme.
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ ...baseTheme, animation: { scale: isMotionReduced ? 0 : 1 } }),
    [baseTheme, isMotionReduced],
  );
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
