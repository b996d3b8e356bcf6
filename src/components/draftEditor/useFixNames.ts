import { useTranslation } from 'react-i18next';
import { fixInvalidNames } from '../../domain/name';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEventChange } from '../../hooks/useEventChange';

/** Returns the handler of "Fix all names" for a stored draft. */
export function useFixNames(draftId: string): (invalidCount: number) => void {
  const { t } = useTranslation();
  const changeEvents = useEventChange();
  const [fixNames] = useAsyncAction((count: number) =>
    changeEvents(draftId, t('events.names.fixed', { count }), (events) =>
      fixInvalidNames(events, t('events.names.fallback')),
    ),
  );
  return fixNames;
}
