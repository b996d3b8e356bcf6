import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '../../domain/calendar/draft';
import type { EventWarning } from '../../domain/calendar/warnings';
import type { Device } from '../../domain/device';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { findInvalidFields } from '../../domain/outputAction';
import { useOutputs } from '../../hooks/useOutputs';
import { ListRow } from '../common/ListRow';
import { StatusBadge } from '../common/StatusBadge';
import { CheckboxIcon } from '../common/ToggleRow';
import { EventTime } from './EventTime';

interface EventRowProps {
  event: CalendarEvent;
  device: Device | undefined;
  warning: EventWarning | undefined;
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined;
  onOpen: (eventId: string) => void;
  onToggle: (eventId: string) => void;
}

function EventBadge({
  event,
  device,
  warning,
}: Pick<EventRowProps, 'event' | 'device' | 'warning'>) {
  const { t } = useTranslation();
  // Without a device, an unknown action or output may still be right for the eventual one.
  const invalidField = findInvalidFields(event, device?.options ?? DEFAULT_OPTIONS).find(
    (field) => device !== undefined || field === 'name' || field === 'durationSec',
  );
  if (invalidField) {
    return <StatusBadge tone="error" icon="alert-circle" label={t(`fields.fix.${invalidField}`)} />;
  }
  return (
    warning && <StatusBadge tone="warning" icon="alert" label={t(`events.warnings.${warning}`)} />
  );
}

export const EventRow = memo(function EventRow(props: EventRowProps) {
  const { event, device, warning, isSelected, onOpen, onToggle } = props;
  const { formatOutputAction } = useOutputs(device);
  const isSelecting = isSelected !== undefined;
  return (
    <ListRow
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      title={event.name}
      description={formatOutputAction(event)}
      leading={<EventTime event={event} device={device} />}
      badge={<EventBadge event={event} device={device} warning={warning} />}
      trailing={isSelecting ? <CheckboxIcon isChecked={isSelected} /> : undefined}
      onPress={() => (isSelecting ? onToggle(event.id) : onOpen(event.id))}
      onLongPress={() => onToggle(event.id)}
    />
  );
});
