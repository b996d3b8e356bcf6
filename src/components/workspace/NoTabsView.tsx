import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';

export function NoTabsView() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="cog-off-outline"
          title={t('workspace.noTabs.title')}
          message={t('workspace.noTabs.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
