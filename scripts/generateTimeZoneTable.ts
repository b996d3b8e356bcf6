import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy } from 'es-toolkit/array';
import { parsePosixRule } from './timeZones/parsePosixRule';
import { readCityNames } from './timeZones/readCityNames';
import { readZoneinfo } from './timeZones/readZoneinfo';

const OUTPUT_PATH = join(__dirname, '../src/domain/timeZone/timeZoneTable.json');

const [zoneinfoDirectory, datesDirectory, bcp47Directory] = process.argv.slice(2);
if (!zoneinfoDirectory || !datesDirectory || !bcp47Directory) {
  console.error('Usage: generateTimeZoneTable.ts <zoneinfo> <cldr-dates-full> <cldr-bcp47>');
  process.exit(2);
}

const { version: tzdataVersion, zones } = readZoneinfo(zoneinfoDirectory);
const zoneNames = zones.map(({ tz }) => tz);
const cityNames = readCityNames(datesDirectory, bcp47Directory, zoneNames);

const entries = zones.map(({ tz, posixRule, aliases }) => ({
  rule: parsePosixRule(posixRule),
  row: [tz, cityNames.en.get(tz), cityNames.pl.get(tz), ...aliases],
}));
const groups = Object.values(groupBy(entries, ({ rule }) => JSON.stringify(rule))).map((group) => ({
  ...group[0]?.rule,
  zones: group.map(({ row }) => row),
}));

const table = { tzdataVersion, cldrVersion: cityNames.version, groups };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table)}\n`);
console.log(`Wrote ${zones.length} zones with ${groups.length} rules from tzdata ${tzdataVersion}`);
