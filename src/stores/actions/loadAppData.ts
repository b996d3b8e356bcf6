import { noop } from 'es-toolkit/function/noop';
import type { Runtime } from '../runtime';

/** Loads what the device list shows. Every other record loads when it is opened. */
export async function loadAppData({ stores, storage }: Runtime): Promise<void> {
  try {
    const [deviceIds] = await Promise.all([
      storage.devices.listIds(),
      stores.devices.getState().loadDevices(),
      stores.drafts.getState().countDrafts(),
      stores.backups.getState().countBackups(),
      stores.settings.getState().loadSettings(),
    ]);
    // A failed purge is repeated at the next start.
    await storage.passwords.deleteOrphanedPasswords(deviceIds).catch(noop);
    stores.storageStatus.setState({ loadStatus: 'loaded' });
  } catch {
    stores.storageStatus.setState({ loadStatus: 'failed' });
  }
}
