import { buildProfile } from '../../../test/support/builders';
import { applyEdit, createSyncedProfile } from './syncState';

const METADATA = { id: 'profile', deviceId: 'device', updatedAt: '2027-01-10T12:00:00.000Z' };
const ORIGINAL = buildProfile();
const EDITED = { ...ORIGINAL, name: 'Edited' };
const synced = createSyncedProfile(ORIGINAL, METADATA);

it('leaves a profile synced if the edit changes nothing', () => {
  expect(applyEdit(synced, { fields: ORIGINAL, initialFields: ORIGINAL }, METADATA)).toBe(synced);
});

it.each([
  [null, 'local'],
  [{ ...ORIGINAL, name: 'Older' }, 'modified'],
])('records a conflict if a refresh replaced the initial fields %j', (initialFields, syncState) => {
  const profile = applyEdit(synced, { fields: EDITED, initialFields }, METADATA);
  expect(profile).toMatchObject({ ...EDITED, syncState, conflict: ORIGINAL });
});
