import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import type { TimeZoneSettings } from '../../domain/configuration/settings';
import { findNextDstChange, splitLocalTime } from '../../domain/timeZone/localTime';
import { setDstEnabled } from '../../domain/timeZone/zones';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { SwitchRow } from '../common/ToggleRow';
import { useTimeZoneFormatters } from './useTimeZoneFormatters';

interface DstRowProps {
  settings: TimeZoneSettings;
  onChange: (settings: TimeZoneSettings) => void;
  /** Called instead of `onChange` if no rule is known for the zone. */
  onRuleRequired: () => void;
}

export function DstRow({ settings, onChange, onRuleRequired }: DstRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatDstRule } = useTimeZoneFormatters();
  const nextChange = findNextDstChange(settings, useCurrentTime(millisecondsInMinute));

  function getDescription() {
    if (!nextChange || !settings.dstRule) return t('timeZone.dstOff');
    const date = formatDate(parseISO(splitLocalTime(nextChange.localMs).date), 'd MMMM yyyy');
    return `${formatDstRule(settings.dstRule)}\n${t('timeZone.nextChange', { date })}`;
  }

  function toggleDst(dstEnabled: boolean) {
    const nextSettings = setDstEnabled(settings, dstEnabled);
    if (nextSettings) onChange(nextSettings);
    else onRuleRequired();
  }

  return (
    <SwitchRow
      title={t('timeZone.dst')}
      description={getDescription()}
      value={settings.dstEnabled}
      onChange={toggleDst}
    />
  );
}
