import { DeviceClient } from '../../src/services/device/DeviceClient';

/** Answers every request with `responseLines`, for responses that the simulator never gives. */
export function createAnsweringClient(responseLines) {
  return new DeviceClient(async () => responseLines, {
    isOnDeviceNetwork: async () => true,
    onLinkLost: jest.fn(),
    onLogEntry: jest.fn(),
  });
}
