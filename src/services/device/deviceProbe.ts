import type { AxiosInstance } from 'axios';
import type { DeviceIdentity } from '../../domain/firmware';
import { parseIdentification } from './commands/identification';
import { DeviceClient, type DeviceClientCallbacks, type DeviceTransport } from './DeviceClient';
import { sendAtRequest } from './httpTransport';

const IDENTIFICATION_TIMEOUT_MS = 3000;
export const REQUEST_TIMEOUT_MS = 5000;

export interface IdentifiedDevice {
  identity: DeviceIdentity;
  /** The app's only source of a DeviceClient, so nothing else reaches an unidentified host. */
  createClient: (callbacks: DeviceClientCallbacks) => DeviceClient;
}

export interface DeviceProbe {
  /** Sends `AT+ID?` once. Throws a DeviceError unless a supported device answers. */
  identifyDevice: (host: string, signal: AbortSignal) => Promise<IdentifiedDevice>;
}

export function createDeviceProbe(httpClient: AxiosInstance): DeviceProbe {
  // Outlives each connection, because a request of the previous one may still be in transit.
  let sequence = 0;

  function createTransport(host: string, serialNumber: string): DeviceTransport {
    return (lines, signal) => {
      sequence += 1;
      const url = `http://${host}/at?serial=${encodeURIComponent(serialNumber)}&sequence=${sequence}`;
      return sendAtRequest(httpClient, { url, lines, timeoutMs: REQUEST_TIMEOUT_MS, signal });
    };
  }

  return {
    async identifyDevice(host, signal) {
      const responseLines = await sendAtRequest(httpClient, {
        url: `http://${host}/at`,
        lines: ['AT+ID?'],
        timeoutMs: IDENTIFICATION_TIMEOUT_MS,
        signal,
      });
      const { identity, lastSequence } = parseIdentification(responseLines);
      sequence = Math.max(sequence, lastSequence);
      const transport = createTransport(host, identity.serialNumber);
      return { identity, createClient: (callbacks) => new DeviceClient(transport, callbacks) };
    },
  };
}
