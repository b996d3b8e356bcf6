import type { DstRule, TimeZoneSettings } from '../configuration/settings';
import { matchesSearch } from '../search';
import { formatOffset } from './signedTime';
import table from './timeZoneTable.json';

export interface TimeZone {
  tz: string;
  cityNames: { en: string; pl: string };
  /** Former IANA names, which a phone or a device may still report. */
  aliases: string[];
  standardOffsetMin: number;
  dstRule: DstRule | null;
}

export const TIME_ZONES: TimeZone[] = table.groups.flatMap(({ zones, ...rule }) =>
  zones.map(([tz = '', en = '', pl = '', ...aliases]) => ({
    ...rule,
    tz,
    cityNames: { en, pl },
    aliases,
  })),
);

export function findTimeZone(tz: string): TimeZone | undefined {
  return TIME_ZONES.find((zone) => zone.tz === tz || zone.aliases.includes(tz));
}

/** Matches the city in either language, the IANA names and the standard offset. */
export function matchesTimeZone(query: string, zone: TimeZone): boolean {
  const { tz, cityNames, aliases, standardOffsetMin } = zone;
  const offsetText = `UTC${formatOffset(standardOffsetMin)}`;
  return matchesSearch(query, [tz, cityNames.en, cityNames.pl, offsetText, ...aliases]);
}

export function createZoneSettings({ tz, standardOffsetMin, dstRule }: TimeZone): TimeZoneSettings {
  return { tz, standardOffsetMin, dstEnabled: dstRule !== null, dstRule };
}

/** Returns null if a rule is needed and neither `settings` nor the table has one. */
export function setDstEnabled(
  settings: TimeZoneSettings,
  dstEnabled: boolean,
): TimeZoneSettings | null {
  if (!dstEnabled || settings.dstRule) return { ...settings, dstEnabled };
  const zone = findTimeZone(settings.tz);
  // The table's rule is only correct together with the table's standard offset.
  return zone?.dstRule ? createZoneSettings(zone) : null;
}
