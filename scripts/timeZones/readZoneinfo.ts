import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { compact, union } from 'es-toolkit/array';

/** Reads the version, the zones and their aliases from a compiled tzdata directory. */
export function readZoneinfo(zoneinfoDirectory: string) {
  const readLines = (fileName: string) =>
    readFileSync(join(zoneinfoDirectory, fileName), 'latin1').trimEnd().split('\n');

  const sourceRecords = readLines('tzdata.zi').map((line) => line.split(' '));
  const version = sourceRecords.find(([, keyword]) => keyword === 'version')?.[2];
  if (!version) throw new Error(`tzdata.zi in ${zoneinfoDirectory} has no "# version" line`);

  const links = sourceRecords.filter(([kind]) => kind === 'L');
  const zoneNames = compact(
    union(
      sourceRecords.filter(([kind]) => kind === 'Z').map(([, name]) => name),
      // Depending on the build, a country's zone can be a link to the zone of a neighbour.
      readLines('zone.tab')
        .filter((line) => !line.startsWith('#'))
        .map((line) => line.split('\t')[2]),
    ),
  ).filter((name) => name !== 'Factory');

  const zones = zoneNames.sort().map((tz) => ({
    tz,
    // The last line of a TZif file is the rule that follows its listed transitions.
    posixRule: readLines(tz).at(-1) ?? '',
    aliases: compact(links.filter(([, target]) => target === tz).map(([, , name]) => name)).filter(
      (name) => !zoneNames.includes(name),
    ),
  }));
  return { version, zones };
}
