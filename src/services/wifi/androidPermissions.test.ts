import { createAndroidPermissions } from './androidPermissions';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const NEARBY = 'android.permission.NEARBY_WIFI_DEVICES';

function createModule(results = {}) {
  return { check: jest.fn(async () => false), requestMultiple: jest.fn(async () => results) };
}

it.each([
  [32, [FINE, COARSE]],
  [33, [FINE, COARSE, NEARBY]],
])('on API level %i requests %j together', async (apiLevel, expected) => {
  const permissionsModule = createModule();

  await createAndroidPermissions(permissionsModule, apiLevel).requestPermission();

  expect(permissionsModule.requestMultiple.mock.calls).toEqual([[expected]]);
});

it.each([
  ['granted', 'granted', null],
  ['denied', 'granted', 'approximateLocation'],
  ['denied', 'denied', 'permissionDenied'],
  ['never_ask_again', 'never_ask_again', 'permissionBlocked'],
])('maps fine %s and coarse %s to %s', async (fine, coarse, expected) => {
  const permissionsModule = createModule({ [FINE]: fine, [COARSE]: coarse, [NEARBY]: 'denied' });

  expect(await createAndroidPermissions(permissionsModule, 36).requestPermission()).toBe(expected);
});

it('shows no prompt once fine location is granted', async () => {
  const permissionsModule = createModule();
  permissionsModule.check.mockResolvedValue(true);

  await createAndroidPermissions(permissionsModule, 36).requestPermission();

  expect(permissionsModule.requestMultiple).not.toHaveBeenCalled();
});
