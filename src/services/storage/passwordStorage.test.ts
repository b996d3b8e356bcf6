import { createFakeKeyValueStorage, createFakeSecureStorage } from '../../../dev/fakes/fakeStorage';
import { NEW_PASSWORD } from '../../../dev/simulator/devices';
import { createPasswordStorage } from './passwordStorage';

async function storePasswords(deviceIds, isRemembered = true) {
  const secureStorage = createFakeSecureStorage(createFakeKeyValueStorage());
  const passwords = createPasswordStorage(secureStorage);
  for (const deviceId of deviceIds) {
    await passwords.writePassword(deviceId, 'current', { password: NEW_PASSWORD, isRemembered });
  }
  return { passwords, values: secureStorage.values };
}

const createIds = (length) => Array.from({ length }, () => crypto.randomUUID());

it('stores a password under ap.<deviceId>', async () => {
  expect((await storePasswords(['1'])).values.get('ap.1')).toBe(NEW_PASSWORD);
});

it('keeps a password that is not remembered out of secure storage', async () => {
  expect((await storePasswords(['1'], false)).values.size).toBe(0);
});

it('keeps every value under 2 KB with 200 devices', async () => {
  const { values } = await storePasswords(createIds(200));

  expect(Math.max(...[...values.values()].map(({ length }) => length))).toBeLessThan(2048);
});

it('purges everything that an earlier install left', async () => {
  const { passwords, values } = await storePasswords(createIds(120));

  await passwords.deleteOrphanedPasswords([]);

  expect(values.size).toBe(0);
});

it('keeps the passwords of saved devices in a purge', async () => {
  const { passwords, values } = await storePasswords(['1', '2']);

  await passwords.deleteOrphanedPasswords(['2']);

  expect([...values.keys()]).toEqual(['ap-index.0', 'ap.2']);
});
