import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventFields } from '../../domain/calendar/event';
import { moveEvent } from '../../domain/calendar/moveEvent';
import { SECONDS_PER_MINUTE } from '../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { SegmentedControl } from '../common/SegmentedControl';
import { TimeWheels } from '../common/TimeWheels';

const DEFAULT_DISTANCE_SEC = 5 * SECONDS_PER_MINUTE;

interface MoveSheetProps {
  /** Shows the effect of the move. */
  sampleEvent: EventFields;
  onSubmit: (offsetMin: number) => void;
  onClose: () => void;
}

export function MoveSheet({ sampleEvent, onSubmit, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const { formatEventStart } = useFormatters();
  const [direction, setDirection] = useState<'earlier' | 'later'>('later');
  const [distanceSec, setDistanceSec] = useState(DEFAULT_DISTANCE_SEC);
  const offsetMin = (direction === 'later' ? distanceSec : -distanceSec) / SECONDS_PER_MINUTE;

  function submitMove() {
    onClose();
    onSubmit(offsetMin);
  }

  return (
    <BottomSheet
      title={t('events.move.title')}
      secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
      primaryAction={{ label: t('events.move.action'), onPress: submitMove }}
      onDismiss={onClose}
    >
      <SegmentedControl
        value={direction}
        options={[
          { value: 'earlier', label: t('events.move.earlier') },
          { value: 'later', label: t('events.move.later') },
        ]}
        onChange={setDirection}
      />
      <TimeWheels
        label={t('events.move.action')}
        valueSec={distanceSec}
        hasSeconds={false}
        onChange={setDistanceSec}
      />
      <AppText color="onSurfaceVariant" isCentered>
        {t('events.move.preview', {
          name: sampleEvent.name,
          start: formatEventStart(moveEvent(sampleEvent, offsetMin)),
        })}
      </AppText>
    </BottomSheet>
  );
}
