import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { diffEvents } from '../../domain/calendar/diffEvents';
import type { CalendarDraft } from '../../domain/calendar/draft';
import { findSharedOutputs } from '../../domain/calendar/sharedOutputs';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { useConnectedAction } from '../../hooks/useConnectedAction';
import { useDeviceName } from '../../hooks/useDevice';
import { useOutputs } from '../../hooks/useOutputs';
import { BottomSheet, SheetRows } from '../common/BottomSheet';
import { Notice } from '../common/Notice';
import { StepRow } from '../common/StepRow';
import { SlotField } from '../slots/SlotField';
import { useSlots } from '../slots/useSlots';
import { QueryFailureNotice } from '../workspace/QueryFailureNotice';
import { DiffRows } from './DiffRows';

interface UploadReviewSheetProps {
  draft: CalendarDraft;
  device: Device;
  slot: number;
  /** The draft's target slot on this device, if it has one. */
  linkedSlot: number | null;
  onSlotChange: (slot: number) => void;
  onUpload: () => void;
  onClose: () => void;
}

export function UploadReviewSheet(props: UploadReviewSheetProps) {
  const { draft, device, slot, linkedSlot, onSlotChange, onUpload, onClose } = props;
  const { t } = useTranslation();
  const { getLabel } = useOutputs(device);
  const deviceName = useDeviceName(device);
  const slots = useSlots(device);
  const canRead = hasCapability(device, 'calendarRead');
  const isReading = canRead && slots.query.status === 'loading';
  const uploadAction = useConnectedAction(device, {
    label: t('upload.review.confirm', { count: draft.events.length }),
    isBusy: isReading,
    onPress: onUpload,
  });

  const slotEvents = slots.query.status === 'loaded' ? slots.eventsBySlot.get(slot) : undefined;
  const diff = slotEvents && diffEvents(slotEvents, draft.events);
  const unchangedText =
    diff?.unchangedCount && t('upload.review.unchanged', { count: diff.unchangedCount });

  return (
    <BottomSheet
      title={t(slotEvents?.length === 0 ? 'upload.review.emptyTitle' : 'upload.review.title', {
        slot,
      })}
      subtitle={compact([deviceName, unchangedText]).join(' · ')}
      secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
      primaryAction={uploadAction}
      onDismiss={onClose}
    >
      {device.limits.slotCount > 1 && (
        <SlotField device={device} slot={slot} slots={slots} onSlotChange={onSlotChange} />
      )}
      {linkedSlot !== null && linkedSlot !== slot && (
        <Notice message={t('upload.review.otherSlot', { slot: linkedSlot })} />
      )}
      <QueryFailureNotice query={slots.query} />
      {slots.query.status === 'offline' && (
        <Notice tone="warning" message={t('workspace.connectToSend')} />
      )}
      {!canRead && <Notice message={t('upload.review.unreadable')} />}
      {findSharedOutputs(draft.events, slot, slots.eventsBySlot).map((shared) => (
        <Notice
          key={shared.slot}
          tone="warning"
          message={t('upload.review.sharedOutputs', {
            slot: shared.slot,
            outputs: shared.outputs.map(getLabel).join(', '),
          })}
        />
      ))}
      <SheetRows>
        {isReading && <StepRow status="running" title={t('upload.review.comparing')} />}
        {diff && <DiffRows diff={diff} device={device} />}
      </SheetRows>
    </BottomSheet>
  );
}
