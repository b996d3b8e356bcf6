import { range } from 'es-toolkit/math/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { RowCard } from './Card';

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const fillStyle = { backgroundColor: useAppTheme().colors.outlineVariant };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowCard>
        {range(rowCount).map((index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.circle, fillStyle]} />
            <View style={styles.lines}>
              <View style={[styles.titleLine, fillStyle]} />
              <View style={[styles.descriptionLine, fillStyle]} />
            </View>
          </View>
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  circle: { width: 40, height: 40, borderRadius: 20 },
  lines: { flex: 1, gap: SPACING.sm },
  titleLine: { width: '45%', height: 14, borderRadius: 7 },
  descriptionLine: { width: '70%', height: 10, borderRadius: 5 },
});
