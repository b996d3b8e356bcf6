import * as v from 'valibot';
import type { DeviceOptions } from './firmware';
import { getNameError } from './name';
import { integerSchema } from './schemas';
import { MAX_DURATION_SEC } from './time';

const DEFAULT_DURATION_SEC = 5;

/** What an event or a profile does when it is triggered. */
export const outputActionSchema = v.object({
  action: v.string(),
  output: v.string(),
  durationSec: integerSchema,
});
export type OutputAction = v.InferOutput<typeof outputActionSchema>;

/** A field that events and profiles have in common. */
export type ActionFieldName = 'name' | 'action' | 'output' | 'durationSec';

export function isInstantAction(options: DeviceOptions, action: string): boolean {
  return options.actions.some(({ name, isInstant }) => name === action && isInstant);
}

export function isSupportedAction(options: DeviceOptions, action: string): boolean {
  return options.actions.some(({ name }) => name === action);
}

export function hasValidDuration(value: OutputAction, options: DeviceOptions): boolean {
  const minDurationSec = isInstantAction(options, value.action) ? 0 : 1;
  return value.durationSec >= minDurationSec && value.durationSec <= MAX_DURATION_SEC;
}

/** Lists the fields of an event or a profile that a device with `options` would reject. */
export function findInvalidFields(
  value: OutputAction & { name: string },
  options: DeviceOptions,
): ActionFieldName[] {
  const invalidFields: ActionFieldName[] = [];
  if (getNameError(value.name) !== null) invalidFields.push('name');
  if (!isSupportedAction(options, value.action)) invalidFields.push('action');
  else if (!hasValidDuration(value, options)) invalidFields.push('durationSec');
  if (!options.outputs.includes(value.output)) invalidFields.push('output');
  return invalidFields;
}

export function createDefaultOutputAction(options: DeviceOptions): OutputAction {
  const action = options.actions.find(({ name }) => name === 'ring') ?? options.actions[0];
  return {
    action: action?.name ?? 'ring',
    output: options.outputs[0] ?? 'OUT1',
    durationSec: DEFAULT_DURATION_SEC,
  };
}
