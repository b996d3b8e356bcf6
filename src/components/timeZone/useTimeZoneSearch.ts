import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { findTimeZone, matchesTimeZone, TIME_ZONES } from '../../domain/timeZone/zones';
import type { Language } from '../../locales/i18n';

/** Lists the zones that match `query`: the phone's, then the selected one, then the rest by city. */
export function useTimeZoneSearch(query: string, selectedTz: string, language: Language) {
  const phoneZone = findTimeZone(useCalendars()[0].timeZone ?? '');
  const selectedZone = findTimeZone(selectedTz);
  const zonesByCity = useMemo(() => {
    const collator = new Intl.Collator(language);
    return [...TIME_ZONES].sort((first, second) =>
      collator.compare(first.cityNames[language], second.cityNames[language]),
    );
  }, [language]);

  const zones = uniq(compact([phoneZone, selectedZone, ...zonesByCity]));
  return { phoneZone, selectedZone, zones: zones.filter((zone) => matchesTimeZone(query, zone)) };
}
