import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '../../domain/calendar/draft';
import { fixInvalidNames, getNameError } from '../../domain/name';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEventChange } from '../../hooks/useEventChange';
import { Notice } from '../common/Notice';

export function InvalidNamesNotice({
  draftId,
  events,
}: {
  draftId: string;
  events: CalendarEvent[];
}) {
  const { t } = useTranslation();
  const changeEvents = useEventChange();
  const count = events.filter(({ name }) => getNameError(name) !== null).length;

  const [fixAllNames] = useAsyncAction(() =>
    changeEvents(draftId, t('events.names.fixed', { count }), (currentEvents) =>
      fixInvalidNames(currentEvents, t('events.names.fallback')),
    ),
  );

  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('events.names.invalid', { count })}
      actions={[{ label: t('events.names.fixAll'), icon: 'auto-fix', onPress: fixAllNames }]}
    />
  );
}
