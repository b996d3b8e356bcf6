import { createNativeServices } from './nativeServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setItemAsync: jest.fn(),
}));

it('closes the connection after every request', () => {
  expect(createNativeServices().httpClient.defaults.headers.Connection).toBe('close');
});

it('reports a Wi-Fi module that is not linked as a blocker', async () => {
  expect(await createNativeServices().wifiService.scanNetworks()).toEqual({
    status: 'blocked',
    blocker: 'moduleMissing',
  });
});

it('keeps keychain entries on this phone', async () => {
  await createNativeServices().secureStorage.setItem('key', 'value');

  expect(jest.requireMock('expo-secure-store').setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 6,
  });
});
