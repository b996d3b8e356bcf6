import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { EmptyState } from '../common/EmptyState';
import { HeaderBar, HeaderTitle } from '../common/HeaderBar';
import { ScrollContent } from '../common/ScrollContent';

interface FatalErrorViewProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A full screen that works without the navigator. */
export function FatalErrorView({ title, message, actionLabel, onAction }: FatalErrorViewProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <HeaderBar>
        <HeaderTitle isCentered>{t('common.appName')}</HeaderTitle>
      </HeaderBar>
      <ScrollContent>
        <EmptyState icon="alert-outline" tone="error" title={title} message={message} />
      </ScrollContent>
      <BottomBar>
        <AppButton mode="contained" label={actionLabel} onPress={onAction} />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
