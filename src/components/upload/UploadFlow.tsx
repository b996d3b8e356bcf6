import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDraft } from '../../domain/calendar/draft';
import { validateEvents } from '../../domain/calendar/validateEvents';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { BottomSheet } from '../common/BottomSheet';
import { ProgressSheet } from '../common/ProgressSheet';
import { UploadBlockedSheet } from './UploadBlockedSheet';
import { UploadResultSheet } from './UploadResultSheet';
import { UploadReviewSheet } from './UploadReviewSheet';
import { useUploadRun } from './useUploadRun';

interface UploadFlowProps {
  draft: CalendarDraft;
  device: Device;
  /** The slot that the user chose on the Calendar tab. Without one, the draft's own slot is used. */
  selectedSlot: number | undefined;
  onClose: () => void;
}

/** Shows the sheet for each stage of an upload: check, review, progress and result. */
export function UploadFlow({ draft, device, selectedSlot, onClose }: UploadFlowProps) {
  const { t } = useTranslation();
  const linkedSlot = draft.deviceId === device.id ? draft.targetSlot : null;
  const [slot, setSlot] = useState(
    Math.min(selectedSlot ?? linkedSlot ?? 1, device.limits.slotCount),
  );
  const { run, startRun } = useUploadRun(draft, device, slot);

  if (run?.status === 'running') {
    const { stage, ...counts } = run.progress;
    return (
      <ProgressSheet
        {...counts}
        icon="upload"
        title={t('upload.progressTitle', { slot })}
        stageText={t(`upload.stages.${stage}`)}
        canCancel={stage === 'sending'}
        onCancel={run.cancelRun}
      />
    );
  }
  if (run?.status === 'finished') {
    return (
      <UploadResultSheet
        device={device}
        slot={slot}
        eventCount={draft.events.length}
        result={run.result}
        onRetry={startRun}
        onClose={onClose}
      />
    );
  }
  if (!hasCapability(device, 'calendar')) {
    return (
      <BottomSheet
        title={t('upload.noCalendar.title', { name: device.name })}
        subtitle={t('upload.noCalendar.message')}
        secondaryAction={{ label: t('common.close'), onPress: onClose }}
        onDismiss={onClose}
      />
    );
  }
  const validation = validateEvents(draft.events, device);
  if (!validation.isValid) {
    return (
      <UploadBlockedSheet draft={draft} device={device} validation={validation} onClose={onClose} />
    );
  }
  return (
    <UploadReviewSheet
      draft={draft}
      device={device}
      slot={slot}
      linkedSlot={linkedSlot}
      onSlotChange={setSlot}
      onUpload={startRun}
      onClose={onClose}
    />
  );
}
