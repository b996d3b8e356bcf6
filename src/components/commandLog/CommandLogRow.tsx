import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import type { CommandLogEntry } from '../../domain/commandLog';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../common/ListRow';
import { StatusBadge } from '../common/StatusBadge';

const RESULT_TONES = { ok: 'success', error: 'error', timeout: 'warning' } as const;

export function CommandLogRow({ entry }: { entry: CommandLogEntry }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { command, at, result } = entry;
  return (
    <ListRow
      title={command}
      description={formatDate(parseISO(at), 'd MMM, HH:mm:ss')}
      trailing={
        <StatusBadge tone={RESULT_TONES[result]} label={t(`commandLog.results.${result}`)} />
      }
    />
  );
}
