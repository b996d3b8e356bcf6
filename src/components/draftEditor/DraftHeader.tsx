import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CalendarDraft } from '../../domain/calendar/draft';
import { useDevice } from '../../hooks/useDevice';
import type { CalendarScope, RootNavigation } from '../../navigation/types';
import { ScreenHeader } from '../common/ScreenHeader';
import { DraftMenu } from '../drafts/DraftMenu';
import { ConnectionBanner } from '../workspace/ConnectionBanner';

interface DraftHeaderProps {
  draft: CalendarDraft;
  scope: CalendarScope;
  onSelect: () => void;
  onAddLessons: () => void;
}

export function DraftHeader({ draft, scope, onSelect, onAddLessons }: DraftHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const workspaceDevice = useDevice(scope.deviceId);

  const menu = (
    <DraftMenu
      draft={draft}
      placement="header"
      extraActions={[
        {
          label: t('events.selection.start'),
          icon: 'checkbox-multiple-marked-outline',
          isHidden: draft.events.length === 0,
          onPress: onSelect,
        },
        { label: t('lessons.title'), icon: 'school-outline', onPress: onAddLessons },
      ]}
      onDuplicated={(draftId) => navigation.replace('Draft', { ...scope, draftId })}
      onDeleted={navigation.goBack}
    />
  );
  return (
    <>
      <ScreenHeader title={draft.title} action={menu} />
      {workspaceDevice && <ConnectionBanner device={workspaceDevice} />}
    </>
  );
}
