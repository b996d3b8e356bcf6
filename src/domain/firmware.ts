import { range } from 'es-toolkit/math/range';
import * as v from 'valibot';
import { createRangeSchema, integerSchema } from './schemas';

export type Capability =
  | 'wifi'
  | 'profiles'
  | 'calendar'
  | 'calendarRead'
  | 'outputs'
  | 'audio'
  | 'clock'
  | 'timeZone'
  | 'timeSet'
  | 'status'
  | 'counterReset';

const MIN_REQUEST_BYTES = 256;

// Pickers build one option per value, so an unbounded limit could exhaust the memory.
const limitSchema = createRangeSchema(0, 65_535);

/** The defaults apply to each limit that the firmware does not report. */
export const deviceLimitsSchema = v.object({
  maxProfileCount: v.optional(limitSchema, 8),
  inputCount: v.optional(limitSchema, 4),
  slotCount: v.optional(limitSchema, 1),
  maxEventCount: v.optional(limitSchema, 100),
  trackCount: v.optional(limitSchema, 1),
  maxVolume: v.optional(limitSchema, 30),
  /** Null if the firmware accepts one line per request. */
  maxRequestBytes: v.nullish(v.pipe(integerSchema, v.minValue(MIN_REQUEST_BYTES)), null),
});
type DeviceLimits = v.InferOutput<typeof deviceLimitsSchema>;

export const deviceOptionsSchema = v.object({
  actions: v.array(v.object({ name: v.string(), isInstant: v.boolean() })),
  outputs: v.array(v.string()),
  mechanisms: v.array(v.string()),
});
export type DeviceOptions = v.InferOutput<typeof deviceOptionsSchema>;

/** What a draft offers while it is linked to no device. */
export const DEFAULT_OPTIONS: DeviceOptions = {
  actions: [
    { name: 'ring', isInstant: false },
    { name: 'pulse', isInstant: false },
    { name: 'on', isInstant: true },
    { name: 'off', isInstant: true },
    { name: 'toggle', isInstant: true },
  ],
  outputs: ['OUT1', 'OUT2', 'OUT3', 'OUT4', 'OUT5', 'OUT6', 'OUT7', 'OUT8'],
  mechanisms: [],
};

export interface DeviceIdentity {
  model: string;
  firmware: string;
  serialNumber: string;
  defaultName: string;
  capabilities: string[];
  limits: DeviceLimits;
}

export function hasCapability(device: { capabilities: string[] }, capability: Capability): boolean {
  return device.capabilities.includes(capability);
}

/** Lists 1 to `count`, the way in which the firmware numbers slots, inputs and tracks. */
export function listNumbers(count: number): number[] {
  return range(1, count + 1);
}
