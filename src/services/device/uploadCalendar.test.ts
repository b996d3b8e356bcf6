import { createGateController, createSchoolBells } from '../../../dev/simulator/devices';
import { buildEvent, buildEvents } from '../../../test/support/builders';
import { createTestClient } from '../../../test/support/client';
import { listSentLines } from '../../../test/support/environment';
import { skipTimeouts } from '../../../test/support/timers';
import { uploadCalendar } from './uploadCalendar';

async function runUpload({ createDevice = createSchoolBells, fault = null, ...upload } = {}) {
  const context = await createTestClient([createDevice()]);
  skipTimeouts(context.simulator);
  context.simulator.setFault(fault);
  const result = await uploadCalendar(context.client, {
    device: context.identity,
    slot: 1,
    events: buildEvents(100),
    ...upload,
  });
  return { ...context, result };
}

it('uploads and verifies 100 events in at most 8 requests', async () => {
  const { result, simulator } = await runUpload();

  expect(result).toEqual({ status: 'verified' });
  expect(simulator.requests.length).toBeLessThanOrEqual(8);
});

it('sends the commit alone', async () => {
  const { simulator } = await runUpload();

  expect(simulator.requests.at(-2).lines).toEqual(['AT+CALCOMMIT']);
});

it('reports "sent" where the firmware cannot read back', async () => {
  const { result } = await runUpload({ createDevice: createGateController });

  expect(result).toEqual({ status: 'sent' });
});

it('writes one log entry', async () => {
  const { onLogEntry } = await runUpload();

  expect(onLogEntry).toHaveBeenCalledTimes(1);
});

it('preserves a name with every special character', async () => {
  const name = 'A&B=1,+%20"\\';

  const { result, simulator } = await runUpload({ events: [buildEvent({ name })] });

  expect(simulator.device.slots.get(1)[0][1]).toBe(name);
  expect(result.status).toBe('verified');
});

it.each([createSchoolBells, createGateController])(
  'names the rejected event with %p',
  async (createDevice) => {
    const { result } = await runUpload({
      createDevice,
      fault: { kind: 'error', linePrefix: 'AT+CALEVENT=47,' },
    });

    expect(result).toEqual({ status: 'incomplete', eventNumber: 47, errorKind: 'rejected' });
  },
);

it('names the first event of an unanswered request', async () => {
  const { result } = await runUpload({ fault: { kind: 'silence', linePrefix: 'AT+CALEVENT=12,' } });

  expect(result).toEqual({ status: 'incomplete', eventNumber: 1, errorKind: 'timeout' });
});

it.each([
  ['lostResponse', createSchoolBells, 'verified'],
  ['silence', createSchoolBells, 'mismatch'],
  ['notStored', createSchoolBells, 'mismatch'],
  ['lostResponse', createGateController, 'unconfirmed'],
  ['error', createGateController, 'failed'],
])('reports %s at the commit with %p as %s', async (kind, createDevice, expected) => {
  const { result } = await runUpload({ createDevice, fault: { kind, linePrefix: 'AT+CALCOMMIT' } });

  expect(result.status).toBe(expected);
});

it.each([
  ['sending', 'cancelled', []],
  ['committing', 'verified', ['AT+CALCOMMIT']],
])('ends a cancellation during %s as %s', async (cancelledStage, expected, expectedCommits) => {
  const abortController = new AbortController();
  const onProgress = ({ stage, sentCount }) =>
    stage === cancelledStage && sentCount === 100 && abortController.abort();

  const { result, simulator } = await runUpload({ signal: abortController.signal, onProgress });

  expect(result.status).toBe(expected);
  expect(listSentLines(simulator, 'AT+CALCOMMIT')).toEqual(expectedCommits);
});
