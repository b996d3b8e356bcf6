import { getLimit } from './limits';
import {
  checkName,
  checkOutputAction,
  checkSchedule,
  checkTimeZone,
  MAX_DURATION_SEC,
} from './recordFields';
import type { SimulatedDevice } from './types';
import { type FieldReader, requireCondition } from './wireFormat';

interface CommandHandler {
  capability: string;
  /** Validates the line and returns its effect, which is applied only if the whole line is valid. */
  getChanges: (device: SimulatedDevice, reader: FieldReader) => Partial<SimulatedDevice>;
}

/** Keyed by the part of the line that precedes its fields. */
export const COMMAND_HANDLERS: Record<string, CommandHandler> = {
  'AT+AP=': {
    capability: 'wifi',
    getChanges(_device, reader) {
      const ssid = reader.readString();
      const password = reader.readString();
      requireCondition(ssid !== '' && Buffer.byteLength(ssid) <= 32);
      requireCondition(/^([ -~]{8,63})?$/.test(password));
      return { ssid, password };
    },
  },
  'AT+PROFILE=': {
    capability: 'profiles',
    getChanges(device, reader) {
      const index = reader.readInteger(1, getLimit(device, 'maxProfileCount'));
      checkName(reader);
      reader.readInteger(1, getLimit(device, 'inputCount'));
      checkOutputAction(device, reader);
      return { profiles: new Map(device.profiles).set(index, reader.fields) };
    },
  },
  'AT+PROFILEDEL=': {
    capability: 'profiles',
    getChanges(device, reader) {
      const profiles = new Map(device.profiles);
      profiles.delete(reader.readInteger(1, getLimit(device, 'maxProfileCount')));
      return { profiles };
    },
  },
  'AT+CALBEGIN=': {
    capability: 'calendar',
    getChanges(device, reader) {
      const slot = reader.readInteger(1, getLimit(device, 'slotCount'));
      const eventCount = reader.readInteger(0, getLimit(device, 'maxEventCount'));
      return { stagingBuffer: { slot, eventCount, events: new Map() } };
    },
  },
  'AT+CALEVENT=': {
    capability: 'calendar',
    getChanges(device, reader) {
      const { stagingBuffer } = device;
      requireCondition(stagingBuffer);
      const index = reader.readInteger(1, stagingBuffer.eventCount);
      checkName(reader);
      checkSchedule(reader);
      checkOutputAction(device, reader);
      const events = new Map(stagingBuffer.events).set(index, reader.fields);
      return { stagingBuffer: { ...stagingBuffer, events } };
    },
  },
  'AT+CALCOMMIT': {
    capability: 'calendar',
    getChanges({ stagingBuffer, slots }) {
      requireCondition(stagingBuffer && stagingBuffer.events.size === stagingBuffer.eventCount);
      const events = [...stagingBuffer.events]
        .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
        .map(([, fields]) => fields);
      return { slots: new Map(slots).set(stagingBuffer.slot, events), stagingBuffer: null };
    },
  },
  'AT+OUTPUT=': {
    capability: 'outputs',
    getChanges(device, reader) {
      const output = reader.readOption(device.outputs);
      const activeOutputs = new Set(device.activeOutputs);
      if (reader.readInteger(0, 1) === 1) activeOutputs.add(output);
      else activeOutputs.delete(output);
      return { activeOutputs };
    },
  },
  'AT+PULSE=': {
    capability: 'outputs',
    // A pulse ends by itself and no query reports it, so only `executedLines` records it.
    getChanges(device, reader) {
      reader.readOption(device.outputs);
      reader.readInteger(1, MAX_DURATION_SEC);
      return {};
    },
  },
  'AT+PLAY=': {
    capability: 'audio',
    getChanges: (device, reader) => ({
      playingTrack: reader.readInteger(1, getLimit(device, 'trackCount')),
    }),
  },
  'AT+STOP': { capability: 'audio', getChanges: () => ({ playingTrack: null }) },
  'AT+VOLUME=': {
    capability: 'audio',
    getChanges: (device, reader) => ({
      volume: reader.readInteger(0, getLimit(device, 'maxVolume')),
    }),
  },
  'AT+CLOCK=': {
    capability: 'clock',
    getChanges: (device, reader) => ({
      clock: [reader.readOption(device.mechanisms), reader.readInteger(-720, 720)],
    }),
  },
  'AT+TZ=': {
    capability: 'timeZone',
    getChanges(_device, reader) {
      checkTimeZone(reader);
      return { timeZone: reader.fields };
    },
  },
  'AT+TIME=': {
    capability: 'timeSet',
    getChanges: (_device, reader) => ({
      timeOffsetMs: reader.readInteger(0, 2 ** 32 - 1) * 1000 - Date.now(),
    }),
  },
  'AT+COUNTERRESET': {
    capability: 'counterReset',
    getChanges: ({ counters }) => ({
      counters: Object.fromEntries(Object.keys(counters).map((type) => [type, 0])),
    }),
  },
};
