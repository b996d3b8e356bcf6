import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CalendarDraft, CalendarEvent } from '../../domain/calendar/draft';
import type { EventValidation } from '../../domain/calendar/validateEvents';
import type { Device } from '../../domain/device';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { AppText } from '../common/AppText';
import { BottomSheet, SheetRows } from '../common/BottomSheet';
import { ExpandableRows } from '../common/ExpandableRows';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

interface UploadBlockedSheetProps {
  draft: CalendarDraft;
  device: Device;
  validation: EventValidation<CalendarEvent>;
  onClose: () => void;
}

export function UploadBlockedSheet({
  draft,
  device,
  validation,
  onClose,
}: UploadBlockedSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { formatEventStart } = useFormatters();
  const { exceedsLimit, invalidEvents } = validation;
  const eventCount = draft.events.length;
  const limit = device.limits.maxEventCount;

  return (
    <BottomSheet
      title={
        exceedsLimit
          ? t('upload.blocked.limitTitle')
          : t('upload.blocked.invalidTitle', { count: invalidEvents.length })
      }
      subtitle={t('upload.blocked.subtitle', { name: device.name })}
      secondaryAction={{ label: t('common.close'), onPress: onClose }}
      onDismiss={onClose}
    >
      {exceedsLimit && (
        <Notice
          tone="error"
          title={t('upload.blocked.limit', { eventCount, limit })}
          message={t('upload.blocked.limitHint', { count: eventCount - limit })}
        />
      )}
      <SheetRows>
        <ExpandableRows
          items={invalidEvents}
          initialCount={10}
          renderRow={({ event, fields }) => (
            <ListRow
              title={event.name}
              description={formatEventStart(event)}
              leading={<IconBadge icon="exclamation" tone="error" />}
              onPress={() =>
                navigation.navigate('EventEditor', {
                  draftId: draft.id,
                  deviceId: device.id,
                  eventId: event.id,
                })
              }
            >
              {fields.map((field) => (
                <AppText key={field} color="error">
                  {t(`fields.invalid.${field}`)}
                </AppText>
              ))}
            </ListRow>
          )}
        />
      </SheetRows>
    </BottomSheet>
  );
}
