import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../../constants/layout';
import type { Device } from '../../domain/device';
import type { ProfileFields } from '../../domain/profiles/profile';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutputs } from '../../hooks/useOutputs';
import { AppText } from '../common/AppText';

interface ProfileComparisonProps {
  device: Device;
  expected: ProfileFields;
  /** Null if the device holds nothing at this index. */
  actual: ProfileFields | null;
}

/** A table of the fields in which the phone's version and the device's differ. */
export function ProfileComparison({ device, expected, actual }: ProfileComparisonProps) {
  const { t } = useTranslation();
  const { formatAction, formatDuration } = useFormatters();
  const { getLabel } = useOutputs(device);
  const phoneTitle = t('profiles.comparison.phone');
  const deviceTitle = t('profiles.comparison.device');

  const createRow = (label: string, formatValue: (fields: ProfileFields) => string) => ({
    label,
    expectedText: formatValue(expected),
    actualText: actual ? formatValue(actual) : t('profiles.comparison.none'),
  });
  const rows = [
    createRow(t('fields.name'), ({ name }) => name),
    createRow(t('profiles.input'), ({ inputNo }) => String(inputNo)),
    createRow(t('fields.action'), ({ action }) => formatAction(action)),
    createRow(t('fields.output'), ({ output }) => getLabel(output)),
    createRow(t('fields.duration'), ({ durationSec }) => formatDuration(durationSec)),
  ].filter(({ expectedText, actualText }) => expectedText !== actualText);

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {[phoneTitle, deviceTitle].map((title) => (
          <AppText key={title} variant="labelMedium" color="onSurfaceVariant" style={styles.value}>
            {title}
          </AppText>
        ))}
      </View>
      {rows.map(({ label, expectedText, actualText }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}. ${phoneTitle}: ${expectedText}. ${deviceTitle}: ${actualText}`}
        >
          <Divider bold />
          <View style={styles.row}>
            <AppText color="onSurfaceVariant" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="titleSmall" style={styles.value}>
              {expectedText}
            </AppText>
            <AppText variant="titleSmall" color="warning" style={styles.value}>
              {actualText}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  label: { flex: 3 },
  value: { flex: 4 },
});
