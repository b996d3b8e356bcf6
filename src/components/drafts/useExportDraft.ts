import type { CalendarDraft } from '../../domain/calendar/draft';
import { formatCalendarCsv } from '../../domain/csv/formatCalendarCsv';
import { createFileName } from '../../domain/fileName';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';

export function useExportDraft(draft: CalendarDraft): () => void {
  const { fileService } = useRuntime().services;
  const [exportDraft] = useAsyncAction(() =>
    fileService.shareFile({
      fileName: createFileName(draft.title, 'csv'),
      mimeType: 'text/csv',
      content: formatCalendarCsv(draft.events),
    }),
  );
  return exportDraft;
}
