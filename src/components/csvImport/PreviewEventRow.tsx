import { useTranslation } from 'react-i18next';
import type { EventFields } from '../../domain/calendar/event';
import type { Device } from '../../domain/device';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { findInvalidFields } from '../../domain/outputAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutputs } from '../../hooks/useOutputs';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { StatusBadge } from '../common/StatusBadge';
import { EventTime } from '../draftEditor/EventTime';
import { truncateValue } from './truncateValue';

interface PreviewEventRowProps {
  event: EventFields;
  device: Device | undefined;
}

export function PreviewEventRow({ event, device }: PreviewEventRowProps) {
  const { t } = useTranslation();
  const { formatDateRule } = useFormatters();
  const { formatOutputAction } = useOutputs(device);
  const [invalidField] = findInvalidFields(event, device?.options ?? DEFAULT_OPTIONS);
  return (
    <ListRow
      title={truncateValue(event.name)}
      description={formatDateRule(event)}
      leading={<EventTime event={event} device={device} />}
      badge={
        invalidField && (
          <StatusBadge tone="error" icon="alert-circle" label={t(`fields.fix.${invalidField}`)} />
        )
      }
    >
      <AppText color="onSurfaceVariant">{formatOutputAction(event)}</AppText>
    </ListRow>
  );
}
