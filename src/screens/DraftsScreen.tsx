import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { DraftList } from '../components/drafts/DraftList';

export function DraftsScreen() {
  const { t } = useTranslation();
  return <DraftList header={<ScreenHeader title={t('drafts.title')} />} />;
}
