import { StyleSheet, type TextProps } from 'react-native';
import { type MD3TypescaleKey, Text } from 'react-native-paper';
import type { ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

interface AppTextProps extends TextProps {
  variant?: `${MD3TypescaleKey}`;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for times and counters. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  isCentered,
  isTabular,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      {...textProps}
      variant={variant}
      style={[
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
