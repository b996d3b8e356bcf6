import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';

/** If the link is lost, waits for the automatic retry. Resolves the new client, or null. */
export function waitForRecovery({ stores: { connection } }: Runtime): Promise<DeviceClient | null> {
  if (connection.getState().state.status !== 'lost') return Promise.resolve(null);
  return new Promise((resolve) => {
    const unsubscribe = connection.subscribe(({ state, client }) => {
      if (state.status === 'lost') return;
      unsubscribe();
      resolve(client);
    });
  });
}
