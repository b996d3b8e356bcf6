import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8' },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions(isBlocked) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

it.each([
  ['android:usesCleartextTraffic', 'true'],
  ['android:allowBackup', 'false'],
  ['android:localeConfig', '@xml/locales_config'],
])('sets %s to %s', (attribute, expected) => {
  expect(manifest.application[0].$[attribute]).toBe(expected);
});

it('keeps the Android activity when the language changes', () => {
  expect(manifest.application[0].activity[0].$['android:configChanges']).toContain('locale');
});

it('declares only the Android permissions that the app uses', () => {
  expect(listPermissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'NEARBY_WIFI_DEVICES',
    'VIBRATE',
  ]);
});

it('blocks background location and the unused permissions of the template and libraries', () => {
  expect(listPermissions(true)).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it("raises Android's limit on stored data", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

it('has both Wi-Fi entitlements on iOS', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.networking.HotspotConfiguration': true,
    'com.apple.developer.networking.wifi-info': true,
  });
});

it.each([
  ['NSAppTransportSecurity', { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true }],
  ['ReactNetworkForceWifiOnly', true],
  ['ITSAppUsesNonExemptEncryption', false],
  ['CFBundleLocalizations', ['en', 'pl']],
  ['CFBundleAllowMixedLocalizations', true],
  ['NSFaceIDUsageDescription', undefined],
])('sets %s in Info.plist to %j', (key, expected) => {
  expect(ios.infoPlist[key]).toEqual(expected);
});

it.each(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription'])(
  'has %s in English and Polish',
  (key) => {
    const readText = (language) =>
      JSON.parse(readFileSync(config.locales[language], 'utf8')).ios[key];

    expect(readText('en')).toBe(ios.infoPlist[key]);
    expect(readText('pl')).toMatch(/^Kurant używa/);
  },
);

it('has build numbers for both stores', () => {
  expect(config.android.versionCode).toBeGreaterThan(0);
  expect(config.ios.buildNumber).toMatch(/^\d+$/);
});

it('declares no tracking and no collected data in the privacy manifest', () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});
