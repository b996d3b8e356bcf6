import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../hooks/useDrafts';
import type { RootNavigation } from '../../navigation/types';
import { Notice } from '../common/Notice';

interface ClearedSlotNoticeProps {
  deviceId: string;
  slot: number;
  draftId: string | null;
}

export function ClearedSlotNotice({ deviceId, slot, draftId }: ClearedSlotNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const draft = useDraft(draftId ?? undefined);
  // Deleting the draft that would restore the slot ends the reminder.
  if (draftId !== null && !draft) return null;

  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('slots.cleared.title', { slot })}
      message={
        draft ? t('slots.cleared.draftMessage', { title: draft.title }) : t('slots.cleared.message')
      }
      actions={
        draft && [
          {
            label: t('slots.cleared.action'),
            onPress: () =>
              navigation.navigate('Draft', {
                deviceId,
                slot,
                draftId: draft.id,
                shouldUpload: true,
              }),
          },
        ]
      }
    />
  );
}
