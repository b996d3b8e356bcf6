import fc from 'fast-check';
import backupFile from '../../../test/fixtures/backup-format-1.json';
import { formatBackupFile, parseBackupFile } from './backupFile';

const { backup } = backupFile;

const formatWithChanges = (changes) =>
  JSON.stringify({ ...backupFile, backup: { ...backup, ...changes } });

it('opens a file of backup format 1 whole', () => {
  expect(parseBackupFile(JSON.stringify(backupFile))).toEqual({ kind: 'backup', content: backup });
});

it('writes backup format 1', () => {
  expect(JSON.parse(formatBackupFile({ id: '1', ...backup }))).toEqual(backupFile);
});

it.each([
  ['foreign', 'a CSV file', 'name,date'],
  ['foreign', 'other JSON', '{"name":"kurant"}'],
  ['newer', 'version 2', '{"format":"kurant-backup","version":2}'],
  ['damaged', 'a truncated file', JSON.stringify(backupFile).slice(0, 300)],
  [
    'damaged',
    'a shift out of range',
    formatWithChanges({ clock: { mechanism: 'motor', shiftMin: 721 } }),
  ],
  [
    'damaged',
    'a repeated profile index',
    formatWithChanges({ profiles: [backup.profiles[0], backup.profiles[0]] }),
  ],
  [
    'damaged',
    'a line break in the zone name',
    formatWithChanges({ timeZone: { ...backup.timeZone, tz: '\r\nAT+STOP' } }),
  ],
  [
    'damaged',
    'a date that does not exist',
    formatWithChanges({ createdAt: '2027-02-31T00:00:00.000Z' }),
  ],
])('reports as %s %s', (kind, _description, text) => {
  expect(parseBackupFile(text)).toEqual({ kind });
});

it('drops fields that are not part of the format', () => {
  expect(parseBackupFile(formatWithChanges({ ssid: 'CTRL-4F21' })).content).toEqual(backup);
});

it('converts createdAt to UTC, so that backups sort by it', () => {
  const text = formatWithChanges({ createdAt: '2027-01-10T19:02:08+05:30' });

  expect(parseBackupFile(text).content.createdAt).toBe('2027-01-10T13:32:08.000Z');
});

it.each([
  ['Term\n1\0', 'Term 1'],
  [' ', 'School bells'],
])('reads the name %j as %j', (name, expectedName) => {
  expect(parseBackupFile(formatWithChanges({ name })).content.name).toBe(expectedName);
});

it('gives a backup or a typed failure for any input', () => {
  const changesArbitrary = fc.dictionary(fc.constantFrom(...Object.keys(backup)), fc.jsonValue());
  const property = fc.property(
    fc.oneof(fc.string(), fc.json(), changesArbitrary.map(formatWithChanges)),
    (text) => {
      expect(['backup', 'damaged', 'foreign', 'newer']).toContain(parseBackupFile(text).kind);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
