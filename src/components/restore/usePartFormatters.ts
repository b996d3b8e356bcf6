import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useTranslation } from 'react-i18next';
import type { RestoreBlocker } from '../../domain/backup/restoreBlocker';
import type { RestoreChange } from '../../domain/backup/restoreChange';
import { areEventListsEqual, type EventFields } from '../../domain/calendar/event';
import type { Device } from '../../domain/device';
import type { ProfileFields } from '../../domain/profiles/profile';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutputs } from '../../hooks/useOutputs';
import type { RestoreStep } from '../../stores/actions/backup/runRestore';
import { useConfigurationFormatters } from '../configuration/useConfigurationFormatters';

interface ChangeTexts {
  title: string;
  /** What is written. */
  value: string;
  /** What that does to the device's present value. */
  effect?: string;
}

export function usePartFormatters(device: Device) {
  const { t } = useTranslation();
  const { formatAction } = useFormatters();
  const { formatOutputAction } = useOutputs(device);
  const { formatClockSettings, formatZoneSummary } = useConfigurationFormatters();

  const formatProfile = (profile: ProfileFields) =>
    `${profile.name} · ${formatOutputAction(profile)}`;
  const formatEvents = ({ length }: EventFields[]) => t('common.eventCount', { count: length });

  function describeWrite<Value>(
    title: string,
    value: Value,
    current: Value | null,
    formatValue: (value: Value) => string,
  ): ChangeTexts {
    const texts = { title, value: formatValue(value) };
    if (current === null) return { ...texts, effect: t('restore.effects.new') };
    if (isEqual(value, current)) return { ...texts, effect: t('restore.effects.same') };
    return { ...texts, effect: t('restore.effects.replaces', { value: formatValue(current) }) };
  }

  function describeSlotEffect(events: EventFields[], current: EventFields[] | null): string {
    if (current === null) return t('restore.effects.unknown');
    if (current.length === 0) return t('restore.effects.new');
    if (areEventListsEqual(events, current)) return t('restore.effects.same');
    return t('restore.effects.replaces', { value: formatEvents(current) });
  }

  function describeChange(change: RestoreChange): ChangeTexts {
    switch (change.kind) {
      case 'profile':
        return describeWrite(
          t('restore.profile', { index: change.profile.index }),
          change.profile,
          change.current,
          formatProfile,
        );
      case 'profileRemoval':
        return {
          title: t('restore.profileRemoval', { index: change.current.index }),
          value: formatProfile(change.current),
        };
      case 'calendar':
        return {
          title: t('common.slotName', { slot: change.slot }),
          value: formatEvents(change.events),
          effect: describeSlotEffect(change.events, change.current),
        };
      case 'calendarRemoval':
        return {
          title: t('restore.calendarRemoval', { slot: change.slot }),
          value: change.current ? formatEvents(change.current) : t('slots.unreadable'),
        };
      case 'timeZone':
        return describeWrite(
          t('backups.parts.timeZone'),
          change.settings,
          change.current,
          formatZoneSummary,
        );
      case 'time':
        return { title: t('restore.time'), value: t('restore.timeHint') };
      case 'clock':
        return describeWrite(
          t('backups.parts.clock'),
          change.settings,
          change.current,
          formatClockSettings,
        );
      case 'outputLabel':
        return describeWrite(
          t('restore.outputLabel', { output: change.output }),
          change.label,
          change.current,
          String,
        );
    }
  }

  function describeBlocker(blocker: RestoreBlocker): string {
    const value = 'value' in blocker ? String(blocker.value) : '';
    return t(`restore.blockers.${blocker.kind}`, {
      value: blocker.kind === 'action' ? formatAction(value) : value,
    });
  }

  /** Says why a step failed or was skipped. Null for any other step. */
  function describeCause({ result, blocker }: RestoreStep): string | null {
    if (result.status === 'failed') return t(`restore.causes.${result.cause}`);
    if (result.status !== 'skipped') return null;
    return blocker ? describeBlocker(blocker) : t('restore.notSelected');
  }

  return { describeChange, describeBlocker, describeCause };
}
