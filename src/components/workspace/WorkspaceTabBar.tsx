import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../constants/layout';
import type { WorkspaceTab } from '../../domain/tabs';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { getPlatformRole } from '../common/platformRole';

const TAB_ICONS: Record<WorkspaceTab, IconName> = {
  wifi: 'wifi-cog',
  profiles: 'tune-variant',
  calendar: 'calendar-month',
  remote: 'remote',
  config: 'clock-edit-outline',
};
const MIN_WIDTH_PER_FULL_LABEL = 75;
// The largest scale at which five short labels fit a 320 dp screen.
const MAX_LABEL_FONT_SCALE = 1.3;

interface WorkspaceTabBarProps {
  tabs: WorkspaceTab[];
  activeTab: WorkspaceTab | undefined;
  onSelect: (tab: WorkspaceTab) => void;
}

export function WorkspaceTabBar({ tabs, activeTab, onSelect }: WorkspaceTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const { width, fontScale } = useWindowDimensions();
  const hasFullLabels = width / tabs.length >= MIN_WIDTH_PER_FULL_LABEL * fontScale;

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}
    >
      <Divider bold />
      <View role="tablist" style={styles.row}>
        {tabs.map((tab) => {
          const isActive = tab === activeTab;
          const color = isActive ? 'primary' : 'onSurfaceVariant';
          const backgroundColor = isActive ? colors.primaryContainer : colors.surface;
          return (
            <TouchableRipple
              key={tab}
              role={getPlatformRole('tab')}
              aria-label={t(`workspace.tabs.${tab}`)}
              aria-selected={isActive}
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              <>
                <View style={[styles.indicator, { backgroundColor }]}>
                  <AppIcon name={TAB_ICONS[tab]} color={color} />
                </View>
                <AppText
                  variant="labelSmall"
                  color={color}
                  isCentered
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                  {t(`workspace.${hasFullLabels ? 'tabs' : 'shortTabs'}.${tab}`)}
                </AppText>
              </>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: { width: 54, alignItems: 'center', padding: SPACING.xs, borderRadius: RADIUS.pill },
});
