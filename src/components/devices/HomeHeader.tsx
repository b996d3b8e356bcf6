import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../navigation/types';
import { AppIconButton } from '../common/AppIconButton';
import { HeaderBar, HeaderTitle } from '../common/HeaderBar';
import { Logo } from '../common/Logo';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <HeaderBar>
      <Logo size={48} />
      <HeaderTitle>{t('common.appName')}</HeaderTitle>
      <AppIconButton
        icon="cog-outline"
        color="onHeader"
        accessibilityLabel={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderBar>
  );
}
