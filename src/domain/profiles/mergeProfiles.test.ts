import { buildProfile } from '../../../test/support/builders';
import { mergeProfiles } from './mergeProfiles';
import { applyEdit, createSyncedProfile, markPending } from './syncState';

const METADATA = { id: 'profile', deviceId: 'device', updatedAt: '2027-01-10T12:00:00.000Z' };
const ORIGINAL = buildProfile();
const EDITED = { ...ORIGINAL, name: 'Edited' };
const FOREIGN = { ...ORIGINAL, name: 'Foreign' };

const synced = createSyncedProfile(ORIGINAL, METADATA);
const modified = applyEdit(synced, { fields: EDITED, initialFields: ORIGINAL }, METADATA);
const local = applyEdit(null, { fields: EDITED, initialFields: null }, METADATA);

it.each([
  [
    'adds a profile that only the device holds',
    [],
    [FOREIGN],
    [{ ...FOREIGN, syncState: 'synced' }],
  ],
  ['updates a synced profile', [synced], [FOREIGN], [{ ...FOREIGN, syncState: 'synced' }]],
  ['drops a synced profile that the device lacks', [synced], [], []],
  ['keeps an edit', [modified], [ORIGINAL], [modified]],
  ['keeps a local profile', [local], [], [local]],
  ['makes an edit local if its index is empty', [modified], [], [local]],
  ['marks an edit synced if the device holds it', [modified], [EDITED], [{ syncState: 'synced' }]],
  ['records a conflict with an edit', [modified], [FOREIGN], [{ ...modified, conflict: FOREIGN }]],
  [
    'records a conflict with a local profile',
    [local],
    [FOREIGN],
    [{ ...local, conflict: FOREIGN }],
  ],
  [
    'accepts a pending write as the baseline',
    [markPending(modified, FOREIGN)],
    [FOREIGN],
    [{ ...modified, baseline: FOREIGN }],
  ],
  ['completes a pending deletion', [markPending(modified, null)], [], []],
  [
    'reverts a pending deletion that had no effect',
    [markPending(synced, null)],
    [ORIGINAL],
    [synced],
  ],
])('%s', (_title, storedProfiles, deviceProfiles, expected) => {
  expect(mergeProfiles(storedProfiles, deviceProfiles, () => METADATA)).toMatchObject(expected);
});
