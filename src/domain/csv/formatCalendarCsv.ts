import Papa from 'papaparse';
import type { EventFields } from '../calendar/event';
import { formatTime } from '../time';
import { addFormulaGuard } from './formulaGuard';

const HEADER = ['name', 'date', 'weekdays', 'start', 'action', 'output', 'duration'];
const LINE_END = '\r\n';

export function formatCalendarCsv(events: EventFields[]): string {
  const rows = events.map((event) => [
    addFormulaGuard(event.name),
    event.date ?? '',
    event.weekdays.join(';'),
    event.startTime,
    addFormulaGuard(event.action),
    addFormulaGuard(event.output),
    formatTime(event.durationSec),
  ]);
  return Papa.unparse([HEADER, ...rows], { newline: LINE_END }) + LINE_END;
}
