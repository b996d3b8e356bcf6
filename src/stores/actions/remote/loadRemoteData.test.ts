import { getConnection, startConnectedRuntime } from '../../../../test/support/runtime';
import { loadRemoteData } from './loadRemoteData';

it('stores a list of outputs that changed since the connection', async () => {
  const { runtime, client, device, simulator } = await startConnectedRuntime();
  simulator.device.outputs = ['RELAY'];

  await loadRemoteData(runtime, client, device);

  expect(getConnection(runtime).device.options.outputs).toEqual(['RELAY']);
});
