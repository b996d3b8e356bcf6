import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import type { EventChange, EventDiff } from '../../domain/calendar/diffEvents';
import type { EventFields } from '../../domain/calendar/event';
import type { Device } from '../../domain/device';
import { shortenTime } from '../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutputs } from '../../hooks/useOutputs';
import { ExpandableRows } from '../common/ExpandableRows';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';

const CHANGE_BADGES = {
  added: { icon: 'plus', tone: 'success' },
  changed: { icon: 'pencil', tone: 'warning' },
  removed: { icon: 'minus', tone: 'error' },
} as const;

export function DiffRows({ diff, device }: { diff: EventDiff; device: Device }) {
  const { t } = useTranslation();
  const { formatAction, formatDateRule, formatDuration, formatEventStart } = useFormatters();
  const { getLabel } = useOutputs(device);

  function describeChange({ before, after }: EventChange): string {
    function describeField(
      kind: 'moved' | 'renamed' | 'changed',
      formatField: (event: EventFields) => string,
    ) {
      const values = { before: formatField(before), after: formatField(after) };
      return values.before !== values.after && t(`upload.diff.${kind}`, values);
    }
    return compact([
      describeField('renamed', ({ name }) => name),
      describeField('moved', ({ startTime }) => shortenTime(startTime)),
      describeField('changed', formatDateRule),
      describeField('changed', ({ action }) => formatAction(action)),
      describeField('changed', ({ output }) => getLabel(output)),
      describeField('changed', ({ durationSec }) => formatDuration(durationSec)),
    ]).join('\n');
  }

  const createRows = (kind: 'added' | 'removed') =>
    diff[kind].map((event) => ({
      kind,
      title: event.name,
      description: `${t(`upload.diff.${kind}`)} · ${formatEventStart(event)}`,
    }));
  const changedRows = diff.changed.map((change) => ({
    kind: 'changed' as const,
    title: change.after.name,
    description: describeChange(change),
  }));
  // Removals come first, so that a long list never hides what would be lost.
  const rows = [...createRows('removed'), ...changedRows, ...createRows('added')];

  if (rows.length === 0) {
    return (
      <ListRow
        title={t('upload.diff.none')}
        description={t('upload.diff.noneHint')}
        leading={<IconBadge icon="check" tone="success" size={36} />}
      />
    );
  }
  return (
    <ExpandableRows
      items={rows}
      initialCount={5}
      renderRow={({ kind, ...texts }) => (
        <ListRow {...texts} leading={<IconBadge {...CHANGE_BADGES[kind]} size={36} />} />
      )}
    />
  );
}
