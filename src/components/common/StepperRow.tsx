import { clamp } from 'es-toolkit/math/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppButton } from './AppButton';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';

interface StepperRowProps {
  title: string;
  value: number;
  /** `value` with its unit. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  /** Subdues the title, for a row that belongs to the one above it. */
  isSecondary?: boolean;
  onChange: (value: number) => void;
  /** Makes the value a button, for typing it. */
  onValuePress?: () => void;
}

export function StepperRow(props: StepperRowProps) {
  const {
    title,
    value,
    valueText,
    min,
    max,
    step = 1,
    isSecondary,
    onChange,
    onValuePress,
  } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText
        variant={isSecondary ? 'bodyMedium' : 'titleSmall'}
        color={isSecondary ? 'onSurfaceVariant' : 'onSurface'}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.controls}>
        <AppIconButton
          icon="minus"
          color="primary"
          containerColor="primaryContainer"
          accessibilityLabel={t('common.decrease', { name: title })}
          isDisabled={value <= min}
          onPress={() => onChange(clamp(value - step, min, max))}
        />
        <View style={styles.value} aria-live="polite">
          {onValuePress ? (
            <AppButton
              label={valueText}
              accessibilityLabel={`${title}: ${valueText}`}
              onPress={onValuePress}
            />
          ) : (
            <AppText variant="titleSmall" isCentered isTabular>
              {valueText}
            </AppText>
          )}
        </View>
        <AppIconButton
          icon="plus"
          color="primary"
          containerColor="primaryContainer"
          accessibilityLabel={t('common.increase', { name: title })}
          isDisabled={value >= max}
          onPress={() => onChange(clamp(value + step, min, max))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  // With flexShrink as well, Yoga would give the title a basis of 0 and never wrap the row.
  title: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 72 },
});
