import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { get } from 'es-toolkit/compat';
import * as v from 'valibot';

const identifiersSchema = v.record(
  v.string(),
  v.union([v.string(), v.object({ _alias: v.optional(v.string()) })]),
);

function readJsonProperty(filePath: string, propertyPath: string): unknown {
  return get(JSON.parse(readFileSync(filePath, 'utf8')), propertyPath);
}

function getLastSegment(tz: string): string {
  return tz.slice(tz.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Reads the unpacked npm packages cldr-dates-full and cldr-bcp47. */
export function readCityNames(datesDirectory: string, bcp47Directory: string, zoneNames: string[]) {
  const identifiers = v.parse(
    identifiersSchema,
    readJsonProperty(join(bcp47Directory, 'bcp47/timezone.json'), 'keyword.u.tz'),
  );
  const aliasLists = Object.values(identifiers).map((entry) =>
    typeof entry === 'string' ? [] : (entry._alias?.split(' ') ?? []),
  );

  /** CLDR keeps a renamed zone under its first name: Asia/Kolkata is Asia/Calcutta. */
  function getCldrId(tz: string): string {
    const firstName = aliasLists.find((aliases) => aliases.includes(tz))?.[0] ?? tz;
    return zoneNames.includes(firstName) ? tz : firstName;
  }

  function readLanguage(language: string): Map<string, string> {
    const cities = readJsonProperty(
      join(datesDirectory, 'main', language, 'timeZoneNames.json'),
      `main.${language}.dates.timeZoneNames.zone`,
    );
    function getCityName(tz: string): string {
      // Etc/GMT+1 is UTC-01:00, so "GMT+1" alone would mislead.
      if (tz.startsWith('Etc/GMT')) return tz;
      const cityName = get(cities, [...getCldrId(tz).split('/'), 'exemplarCity']);
      // CLDR omits a name that equals the last segment of the identifier.
      return v.parse(v.optional(v.string(), getLastSegment(tz)), cityName);
    }
    return new Map(zoneNames.map((tz) => [tz, getCityName(tz)]));
  }

  return {
    version: v.parse(v.string(), readJsonProperty(join(datesDirectory, 'package.json'), 'version')),
    en: readLanguage('en'),
    pl: readLanguage('pl'),
  };
}
