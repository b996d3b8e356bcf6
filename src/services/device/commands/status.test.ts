import { createAnsweringClient } from '../../../../test/support/answeringClient';
import { readStatus } from './status';

it('reads an empty time as null', async () => {
  const client = createAnsweringClient(['+STATUS:12,""', '+COUNTER:"lineOpen",2']);
  expect(await readStatus(client)).toEqual({
    uptimeSec: 12,
    deviceTime: null,
    errorCounters: [{ type: 'lineOpen', count: 2 }],
  });
});

it.each([
  '+STATUS:12',
  '+STATUS:12,"noon"',
  '+STATUS:12,"2027-13-10T14:32:08"',
  '+STATUS:12,"2027-02-31T14:32:08"',
])('rejects %s', async (line) => {
  await expect(readStatus(createAnsweringClient([line]))).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});
