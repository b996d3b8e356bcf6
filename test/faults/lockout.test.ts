import { createSchoolBells, SECOND_NEW_PASSWORD } from '../../dev/simulator/devices';
import { StorageError } from '../../src/services/storage/StorageError';
import { forgetAllPasswords, forgetPassword } from '../../src/stores/actions/forgetPasswords';
import { fillStorage } from '../support/environment';
import {
  connectThroughSettings,
  connectToSavedDevice,
  connectToSimulator,
  startConnectedRuntime,
  startRuntime,
} from '../support/runtime';
import { sendWifiChange } from './operations';

const FAULTS_BY_OUTCOME = {
  stored: null,
  ignored: { kind: 'notStored' },
  rejected: { kind: 'error' },
};

async function sendChangeWithOutcome(context, outcome, change) {
  context.simulator.setFault(FAULTS_BY_OUTCOME[outcome]);
  await sendWifiChange(context, change);
  context.simulator.setFault(null);
}

async function expectConnectionAfterRestart({ services, simulator }) {
  expect(await connectToSavedDevice(await startRuntime(services))).toMatchObject({
    state: { status: 'connected' },
    device: { ssid: simulator.device.ssid, pendingSsid: null },
  });
}

describe.each(['CTRL-4F21', 'CTRL-New'])('with a change to %s still pending', (ssid) => {
  it.each([
    ['stored', 'stored'],
    ['stored', 'ignored'],
    ['stored', 'rejected'],
    ['ignored', 'stored'],
    ['ignored', 'ignored'],
    ['ignored', 'rejected'],
  ])(
    'keeps only the working password if it was %s and a second change is %s',
    async (first, second) => {
      const context = await startConnectedRuntime();
      const { services, simulator, device } = context;
      await sendChangeWithOutcome(context, first, { ssid });
      await connectThroughSettings(context);

      await sendChangeWithOutcome(context, second, {
        ssid: 'CTRL-Second',
        password: SECOND_NEW_PASSWORD,
      });

      await expectConnectionAfterRestart(context);
      expect([...services.secureStorage.values.values()]).toEqual([
        device.id,
        simulator.device.password,
      ]);
    },
  );
});

it.each(Object.keys(FAULTS_BY_OUTCOME))(
  'connects to a device that was open after its first password was %s',
  async (outcome) => {
    const context = await startConnectedRuntime([{ ...createSchoolBells(), password: '' }]);

    await sendChangeWithOutcome(context, outcome);

    await expectConnectionAfterRestart(context);
  },
);

it.each([forgetPassword, forgetAllPasswords])(
  'asks for no password of a network that was made open, after %p',
  async (forgetPasswords) => {
    const context = await startConnectedRuntime();
    await sendWifiChange(context, { password: '' });

    await forgetPasswords(context.runtime, context.device);

    await expectConnectionAfterRestart(context);
  },
);

it('connects after full storage failed both the confirmation of a change and the next change', async () => {
  const context = await startConnectedRuntime();
  await sendWifiChange(context);
  fillStorage(context.services);
  await connectToSavedDevice(context.runtime);

  await expect(sendWifiChange(context, { password: SECOND_NEW_PASSWORD })).rejects.toThrow(
    StorageError,
  );

  await expectConnectionAfterRestart(context);
});

it('still uses the saved password after an unverified join with an empty one', async () => {
  const context = await startConnectedRuntime();
  const { runtime, services, simulator } = context;
  jest.spyOn(services.wifiService, 'joinNetwork').mockImplementationOnce(async () => {
    services.wifiService.currentNetwork = simulator.network;
    return { status: 'joined', isPasswordVerified: false };
  });

  await connectToSimulator(runtime, simulator, { password: '' });

  await expectConnectionAfterRestart(context);
});

it('keeps the working SSID if a second change is made from a form that shows the pending one', async () => {
  const context = await startConnectedRuntime();
  await sendChangeWithOutcome(context, 'ignored', { ssid: 'CTRL-New' });
  await connectThroughSettings(context);

  await sendChangeWithOutcome(context, 'rejected', {
    ssid: 'CTRL-Second',
    currentSsid: 'CTRL-New',
  });

  await expectConnectionAfterRestart(context);
});
