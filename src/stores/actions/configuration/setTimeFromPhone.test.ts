import { createGateController, createSchoolBells } from '../../../../dev/simulator/devices';
import { startConnectedRuntime } from '../../../../test/support/runtime';
import { setTimeFromPhone } from './setTimeFromPhone';

async function setTime(simulatedDevice, fault = null) {
  const { runtime, client, device, simulator } = await startConnectedRuntime([
    { ...simulatedDevice, timeOffsetMs: 300_000 },
  ]);
  simulator.setFault(fault);
  return setTimeFromPhone(runtime, client, device);
}

it.each([
  ['verified', null],
  ['mismatch', { kind: 'notStored', linePrefix: 'AT+TIME=' }],
  ['unconfirmed', { kind: 'error', linePrefix: 'AT+STATUS?' }],
  ['failed', { kind: 'error', linePrefix: 'AT+TIME=' }],
])('reports %s under the fault %j', async (status, fault) => {
  expect(await setTime(createSchoolBells(), fault)).toMatchObject({ status });
});

it.each([
  ['verified', 0],
  ['sent', 60],
])(
  'reports %s for UTC firmware without timeZone and a phone offset of %d minutes',
  async (status, offsetMin) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetMin);
    expect(await setTime(createGateController())).toEqual({ status });
  },
);

it('reports sent for firmware without status', async () => {
  expect(await setTime({ ...createSchoolBells(), capabilities: ['timeSet'] })).toEqual({
    status: 'sent',
  });
});
