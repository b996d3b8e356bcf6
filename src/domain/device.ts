import * as v from 'valibot';
import { deviceLimitsSchema, deviceOptionsSchema } from './firmware';
import { positiveIntegerSchema, timestampSchema } from './schemas';
import { WORKSPACE_TABS } from './tabs';

export const outputLabelsSchema = v.array(v.object({ output: v.string(), label: v.string() }));
export type OutputLabels = v.InferOutput<typeof outputLabelsSchema>;

export const deviceSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** The last SSID at which the device is known to have answered. Empty if it was never read. */
  ssid: v.string(),
  /** The SSID of a Wi-Fi change that no connection has confirmed yet. */
  pendingSsid: v.nullable(v.string()),
  /** Whether the network at `ssid` needs a password. */
  isSecured: v.boolean(),
  host: v.string(),
  serialNumber: v.string(),
  model: v.string(),
  firmware: v.string(),
  capabilities: v.array(v.string()),
  limits: deviceLimitsSchema,
  options: deviceOptionsSchema,
  outputLabels: outputLabelsSchema,
  /** Slots that were cleared for a holiday, each with the draft that restores it, if any. */
  clearedSlots: v.array(v.object({ slot: positiveIntegerSchema, draftId: v.nullable(v.string()) })),
  lastTab: v.nullable(v.picklist(WORKSPACE_TABS)),
  /** A hint for the device list: secure storage can lose an entry without notice. */
  passwordSaved: v.boolean(),
  lastConnectedAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Device = v.InferOutput<typeof deviceSchema>;

/** Returns the SSID that the device is expected to broadcast. */
export function getExpectedSsid(device: Device): string {
  return device.pendingSsid ?? device.ssid;
}

/** Returns the local label of `output`, or its identifier if it has none. */
export function getOutputLabel(outputLabels: OutputLabels | undefined, output: string): string {
  return outputLabels?.find((entry) => entry.output === output)?.label ?? output;
}
