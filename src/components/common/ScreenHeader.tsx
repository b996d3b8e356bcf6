import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { AppIconButton } from './AppIconButton';
import { HeaderBar, HeaderTitle } from './HeaderBar';

export interface ScreenHeaderProps {
  title: string;
  /** Editors use `close`. */
  exitKind?: 'back' | 'close';
  /** An icon button with the colour `onHeader`. */
  action?: ReactNode;
}

export function ScreenHeader({ title, exitKind = 'back', action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <AppIconButton
        icon={exitKind === 'back' ? 'arrow-left' : 'close'}
        color="onHeader"
        accessibilityLabel={t(`common.${exitKind}`)}
        onPress={navigation.goBack}
      />
      <HeaderTitle isCentered>{title}</HeaderTitle>
      <View style={styles.action}>{action}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ action: { minWidth: MIN_TOUCH_SIZE } });
