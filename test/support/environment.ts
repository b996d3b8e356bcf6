import { Platform } from 'react-native';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createSchoolBells } from '../../dev/simulator/devices';
import { Simulator } from '../../dev/simulator/Simulator';
import { registerCleanup } from './cleanup';

/** Starts a simulator for each of `devices`, in range of a fake phone of the preset's platform. */
export async function createEnvironment(devices = [createSchoolBells()], platform = Platform.OS) {
  const simulators = await Promise.all(devices.map((device) => new Simulator(device).start()));
  registerCleanup(() => Promise.all(simulators.map((simulator) => simulator.stop())));
  const listNetworks = async () => simulators.flatMap(({ network }) => network ?? []);
  return {
    services: createFakeServices({ listNetworks, platform }),
    simulators,
    simulator: simulators[0],
  };
}

export function listSentLines(simulator, linePrefix = '') {
  return simulator.requests
    .flatMap(({ lines }) => lines)
    .filter((line) => line.startsWith(linePrefix));
}

export function fillStorage({ keyValueStorage }) {
  return jest
    .spyOn(keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('database or disk is full'));
}

/** Makes the phone report `offsetMin` east of UTC, whatever the zone of the test machine. */
export function setPhoneUtcOffset(offsetMin) {
  const spy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetMin);
  registerCleanup(() => spy.mockRestore());
}
