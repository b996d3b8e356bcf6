import { screen } from '@testing-library/react-native';
import { createFreshController, createSchoolBells } from '../../dev/simulator/devices';
import { renderApp, seedDevice } from '../support/app';
import { createEnvironment } from '../support/environment';
import { enterText, pressButton, returnToForeground } from '../support/interactions';

async function renderAndroidApp({ devices, blocker = null } = {}) {
  const environment = await createEnvironment(devices, 'android');
  environment.services.wifiService.blocker = blocker;
  await renderApp(environment);
  return environment;
}

async function scanWithBlocker(blocker) {
  const { services } = await renderAndroidApp({ blocker });
  await pressButton('Scan');
  if (!(await services.wifiService.hasPermission())) await pressButton('Continue');
  return services;
}

const createNetworks = (otherSsid) => [
  createSchoolBells(),
  { ...createFreshController(), ssid: otherSsid },
];

it('lists only the networks with a supported prefix', async () => {
  await renderAndroidApp({ devices: createNetworks('Home') });

  await pressButton('Scan');

  expect(await screen.findByRole('button', { name: 'CTRL-4F21' })).toBeOnTheScreen();
  expect(screen.queryByText('Home')).toBeNull();
});

it('uses a prefix that was added in Settings', async () => {
  await renderAndroidApp({ devices: createNetworks('Bell-1') });
  await pressButton('Settings');
  await pressButton('Add');
  await enterText('Name starts with', 'BELL-');
  await pressButton('Add');
  await pressButton('Back');

  await pressButton('Scan');

  expect(await screen.findByRole('button', { name: 'Bell-1' })).toBeOnTheScreen();
});

it('says when several devices use one name', async () => {
  await renderAndroidApp({ devices: createNetworks('CTRL-4F21') });

  await pressButton('Scan');

  expect(await screen.findByText(/^2 devices use this name/)).toBeOnTheScreen();
});

it('marks a saved device that is in range', async () => {
  const environment = await createEnvironment(undefined, 'android');
  await seedDevice(environment);
  await renderApp(environment);

  await pressButton('Scan');

  expect(await screen.findByText('In range')).toBeOnTheScreen();
});

it('says when the results come from the cache', async () => {
  const { services } = await renderAndroidApp();
  jest
    .spyOn(services.wifiService, 'scanNetworks')
    .mockResolvedValue({ status: 'scanned', accessPoints: [], isCached: true });

  await pressButton('Scan');

  expect(await screen.findByText(/limits how often apps can scan/)).toBeOnTheScreen();
});

it.each([
  ['permissionBlocked', 'Location access is blocked', 'app'],
  ['approximateLocation', 'Precise location is needed', 'app'],
  ['locationOff', 'Location is switched off', 'location'],
  ['wifiOff', 'Wi-Fi is switched off', 'wifi'],
])('leads from %s ("%s") to the %s settings', async (blocker, title, page) => {
  const services = await scanWithBlocker(blocker);
  await screen.findByText(title);

  await pressButton(/^Open .* settings$/);

  expect(services.systemSettingsService.openedPages).toEqual([page]);
});

it.each(['permissionBlocked', 'wifiOff'])(
  'scans again on return once %s is cleared',
  async (blocker) => {
    const services = await scanWithBlocker(blocker);

    services.wifiService.blocker = null;
    await returnToForeground(services);

    expect(await screen.findByRole('button', { name: 'CTRL-4F21' })).toBeOnTheScreen();
  },
);

it('does not prompt again on return while the permission is still denied', async () => {
  const services = await scanWithBlocker('permissionDenied');

  await returnToForeground(services);

  expect(screen.queryByText('Allow Kurant to find devices')).toBeNull();
});

it('explains a build without the Wi-Fi module', async () => {
  await scanWithBlocker('moduleMissing');

  expect(await screen.findByText("This build can't control Wi-Fi")).toBeOnTheScreen();
});

it('names the networks to look for on a phone that cannot scan', async () => {
  await renderApp(await createEnvironment([], 'ios'));

  await pressButton('Scan');

  expect(await screen.findByText(/whose name starts with CTRL- or GPS-/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join in phone settings' })).toBeEnabled();
});
