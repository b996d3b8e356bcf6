import { getLimit } from './limits';
import { formatLocalTime } from './localTime';
import type { SimulatedDevice } from './types';
import { type FieldReader, formatRecord } from './wireFormat';

interface QueryHandler {
  capability?: string;
  getLines: (device: SimulatedDevice, reader: FieldReader) => string[];
}

/** Keyed by the part of the line that precedes its fields. */
export const QUERY_HANDLERS: Record<string, QueryHandler> = {
  AT: { getLines: () => [] },
  'AT+ID?': {
    getLines: (device) => [
      formatRecord('ID', [1, device.model, device.firmware, device.serialNumber, device.name]),
      formatRecord('SEQUENCE', [device.lastSequence]),
      formatRecord('CAPS', device.capabilities),
      ...Object.entries(device.limits).map((entry) => formatRecord('LIMIT', entry)),
    ],
  },
  'AT+OPTIONS?': {
    getLines: ({ actions, outputs, mechanisms }) => [
      ...actions.map(({ name, isInstant }) => formatRecord('ACTION', [name, Number(isInstant)])),
      ...outputs.map((output) => formatRecord('OUTPUT', [output])),
      ...mechanisms.map((mechanism) => formatRecord('MECHANISM', [mechanism])),
    ],
  },
  'AT+AP?': {
    capability: 'wifi',
    getLines: ({ ssid, password }) => [formatRecord('AP', [ssid, Number(password !== '')])],
  },
  'AT+PROFILE?': {
    capability: 'profiles',
    getLines: ({ profiles }) =>
      [...profiles]
        .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
        .map(([, fields]) => formatRecord('PROFILE', fields)),
  },
  'AT+CALREAD=': {
    capability: 'calendarRead',
    getLines(device, reader) {
      const slot = reader.readInteger(1, getLimit(device, 'slotCount'));
      reader.requireEnd();
      return (device.slots.get(slot) ?? []).map((fields) => formatRecord('CALEVENT', fields));
    },
  },
  'AT+VOLUME?': {
    capability: 'audio',
    getLines: ({ volume }) => [formatRecord('VOLUME', [volume])],
  },
  'AT+CLOCK?': { capability: 'clock', getLines: ({ clock }) => [formatRecord('CLOCK', clock)] },
  'AT+TZ?': { capability: 'timeZone', getLines: ({ timeZone }) => [formatRecord('TZ', timeZone)] },
  'AT+STATUS?': {
    capability: 'status',
    getLines(device) {
      const uptimeSec = Math.floor((Date.now() - device.poweredOnAtMs) / 1000);
      return [
        formatRecord('STATUS', [uptimeSec, formatLocalTime(device)]),
        ...Object.entries(device.counters).map((entry) => formatRecord('COUNTER', entry)),
      ];
    },
  },
};
