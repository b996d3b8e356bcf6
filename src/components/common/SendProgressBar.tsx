import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProgressBar from 'react-native-progress/Bar';
import { SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

interface SendProgressBarProps {
  sentCount: number;
  totalCount: number;
  hasFailed?: boolean;
}

export function SendProgressBar({ sentCount, totalCount, hasFailed }: SendProgressBarProps) {
  const { t } = useTranslation();
  const { colors, animation } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.progress')}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={sentCount}
      style={styles.row}
    >
      <View style={styles.bar}>
        <ProgressBar
          progress={sentCount / totalCount}
          animated={animation.scale > 0}
          width={null}
          height={8}
          borderWidth={0}
          color={hasFailed ? colors.error : colors.primary}
          unfilledColor={colors.outlineVariant}
        />
      </View>
      <AppText variant="titleSmall" isTabular>{`${sentCount}/${totalCount}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
});
