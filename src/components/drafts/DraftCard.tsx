import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import type { CalendarDraft } from '../../domain/calendar/draft';
import { areEventListsEqual, type EventFields } from '../../domain/calendar/event';
import { useDevice, useDeviceName } from '../../hooks/useDevice';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { ActionCard } from '../common/ActionCard';
import type { AppButtonProps } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { StatusBadge } from '../common/StatusBadge';
import { DraftMenu } from './DraftMenu';
import { useExportDraft } from './useExportDraft';

interface DraftCardProps {
  draft: CalendarDraft;
  /** What the draft's target slot holds, if that is known. */
  slotEvents: EventFields[] | undefined;
  onEdit: () => void;
  onUpload: () => void;
}

function SyncBadge({ isOnDevice }: { isOnDevice: boolean }) {
  const { t } = useTranslation();
  if (isOnDevice) return <StatusBadge tone="success" icon="check" label={t('drafts.onDevice')} />;
  return <StatusBadge tone="warning" label={t('drafts.differs')} />;
}

export function DraftCard({ draft, slotEvents, onEdit, onUpload }: DraftCardProps) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { getCurrentTime } = useRuntime().services;
  const deviceName = useDeviceName(useDevice(draft.deviceId));
  const exportDraft = useExportDraft(draft);
  const { title, events, targetSlot, updatedAt } = draft;

  const day = formatRelativeDay(parseISO(updatedAt), getCurrentTime());
  const linkText = compact([
    deviceName,
    targetSlot && t('common.slotName', { slot: targetSlot }),
  ]).join(' · ');
  const actions: AppButtonProps[] = [
    { label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit },
  ];
  if (events.length > 0) {
    actions.push({ label: t('upload.action'), icon: 'upload', onPress: onUpload });
  }

  return (
    <ActionCard
      icon="calendar-text"
      title={title}
      description={`${t('common.eventCount', { count: events.length })} · ${t('drafts.edited', { day })}`}
      badge={slotEvents && <SyncBadge isOnDevice={areEventListsEqual(events, slotEvents)} />}
      actions={actions}
      menu={
        <DraftMenu
          key={draft.id}
          draft={draft}
          placement="card"
          extraActions={[
            {
              label: t('drafts.export'),
              icon: 'share-variant-outline',
              isHidden: events.length === 0,
              onPress: exportDraft,
            },
          ]}
        />
      }
      onPress={onEdit}
    >
      {linkText !== '' && <AppText color="onSurfaceVariant">{linkText}</AppText>}
    </ActionCard>
  );
}
