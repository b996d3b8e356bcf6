import { createAnsweringClient } from '../../../../test/support/answeringClient';
import { startConnectedRuntime } from '../../../../test/support/runtime';
import { createZoneSettings, findTimeZone } from '../../../domain/timeZone/zones';
import { readTimeZone, saveTimeZone } from './timeZone';

it.each([
  ['Europe/Warsaw', 'AT+TZ="Europe/Warsaw",60,1,60,3,5,7,120,10,5,7,180'],
  ['America/Nuuk', 'AT+TZ="America/Nuuk",-120,1,60,3,5,7,-60,10,5,7,0'],
  ['Asia/Kolkata', 'AT+TZ="Asia/Kolkata",330,0'],
])('saves %s and reads it back equal', async (tz, expectedLine) => {
  const { client, simulator } = await startConnectedRuntime();

  const result = await saveTimeZone(client, createZoneSettings(findTimeZone(tz)));

  expect(result).toEqual({ status: 'verified' });
  expect(simulator.executedLines).toContain(expectedLine);
});

it('ignores trailing fields that are not nine integers', async () => {
  const client = createAnsweringClient(['+TZ:"",60,0,60,3,"extra"']);
  expect((await readTimeZone(client)).dstRule).toBeNull();
});

it.each(['+TZ:"",60,1', '+TZ:"",60,1,60,13,5,7,120,10,5,7,180'])('rejects %s', async (line) => {
  await expect(readTimeZone(createAnsweringClient([line]))).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});
