import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { AboutSection } from '../components/settings/AboutSection';
import { LocalDataSection } from '../components/settings/LocalDataSection';
import { PrefixSection } from '../components/settings/PrefixSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollContent>
        <PrefixSection />
        <LocalDataSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
