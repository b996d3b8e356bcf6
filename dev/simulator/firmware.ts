import { COMMAND_HANDLERS } from './commands';
import { QUERY_HANDLERS } from './queries';
import type { SimulatedDevice } from './types';
import { FieldReader, RejectedLineError, requireCondition } from './wireFormat';

/** Returns the response lines for one request line, ending in OK or ERROR. */
export function executeLine(device: SimulatedDevice, line: string, shouldStore: boolean): string[] {
  const [, head = '', fieldText = ''] = /^(AT(?:\+[A-Z]+[?=]?)?)(.*)$/s.exec(line) ?? [];
  const query = QUERY_HANDLERS[head];
  const command = COMMAND_HANDLERS[head];
  const capability = (query ?? command)?.capability;
  try {
    requireCondition(capability === undefined || device.capabilities.includes(capability));
    requireCondition(head.endsWith('=') || fieldText === '');
    const reader = new FieldReader(fieldText);
    if (query) return [...query.getLines(device, reader), 'OK'];

    requireCondition(command);
    const changes = command.getChanges(device, reader);
    reader.requireEnd();
    if (shouldStore) Object.assign(device, changes);
    return ['OK'];
  } catch (error) {
    if (error instanceof RejectedLineError) return ['ERROR'];
    throw error;
  }
}

/** Checks the serial and sequence parameters, and records the sequence number if both pass. */
export function acceptRequest(
  device: SimulatedDevice,
  parameters: URLSearchParams,
  body: string,
): boolean {
  if (!parameters.has('serial') && !parameters.has('sequence')) return body === 'AT+ID?\r\n';
  const sequence = Number(parameters.get('sequence'));
  const isAccepted =
    parameters.get('serial') === device.serialNumber &&
    Number.isInteger(sequence) &&
    sequence > device.lastSequence;
  if (isAccepted) device.lastSequence = sequence;
  return isAccepted;
}

export function splitBody(body: string): string[] {
  return body.replace(/\r\n$/, '').split('\r\n');
}

export function isValidBody(device: SimulatedDevice, body: string): boolean {
  const { maxRequestBytes } = device.limits;
  if (!body.endsWith('\r\n')) return false;
  if (maxRequestBytes === undefined) return splitBody(body).length === 1;
  return Buffer.byteLength(body) <= maxRequestBytes;
}

/** Clears what a real unit holds in volatile memory. */
export function restartDevice(device: SimulatedDevice): void {
  device.stagingBuffer = null;
  device.activeOutputs = new Set();
  device.playingTrack = null;
  device.lastSequence = 0;
  device.poweredOnAtMs = Date.now();
  device.counters = { ...device.counters, powerFailure: (device.counters.powerFailure ?? 0) + 1 };
}
