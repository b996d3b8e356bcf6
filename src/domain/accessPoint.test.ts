import { matchesSsidPrefix, mergeAccessPoints } from './accessPoint';

it('matches a prefix in any letter case', () => {
  expect(matchesSsidPrefix('ctrl-4f21', ['GPS-', 'CTRL-'])).toBe(true);
});

it('merges access points by SSID, strongest first', () => {
  const accessPoints = [
    { ssid: 'A', signalDbm: -80 },
    { ssid: 'B', signalDbm: -60 },
    { ssid: 'A', signalDbm: -40 },
  ];

  expect(mergeAccessPoints(accessPoints)).toEqual([
    { ssid: 'A', signalDbm: -40, accessPointCount: 2 },
    { ssid: 'B', signalDbm: -60, accessPointCount: 1 },
  ]);
});
