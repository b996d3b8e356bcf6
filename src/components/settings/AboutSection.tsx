import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <Section icon="information-outline" title={t('settings.about')}>
      <RowCard>
        <ListRow
          title={t('settings.language')}
          description={t('settings.languageHint')}
          value={t('settings.languageName')}
        />
        <ListRow title={t('settings.version')} value={Constants.expoConfig?.version} />
      </RowCard>
    </Section>
  );
}
