import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { Device } from '../../../domain/device';
import type { Runtime } from '../../runtime';

export interface PasswordOffer {
  /** Null for the factory password that last worked on a new device. */
  device: Device | null;
  password: string;
}

/** Lists the known passwords that the user may choose for a new access point. */
export async function listPasswordOffers({ stores, storage }: Runtime): Promise<PasswordOffer[]> {
  const devices = stores.devices.getState().devices.filter(({ passwordSaved }) => passwordSaved);
  const entries = await Promise.all(
    devices.map(async (device) => {
      const kind = device.pendingSsid === null ? 'current' : 'pending';
      const entry = await storage.passwords.readPassword(device.id, kind);
      return { device, password: entry?.password ?? '' };
    }),
  );
  const factoryPassword = stores.connection.getState().factoryPassword ?? '';
  // Devices that share a password are offered once, under the most recently connected name.
  return [
    { device: null, password: factoryPassword },
    ...uniqBy(entries, ({ password }) => password),
  ].filter(({ password }) => password !== '');
}
