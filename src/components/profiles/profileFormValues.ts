import { pick } from 'es-toolkit/object/pick';
import type { Device } from '../../domain/device';
import { createDefaultOutputAction, type OutputAction } from '../../domain/outputAction';
import { isSupportedInput, type ProfileFields } from '../../domain/profiles/profile';

export interface ProfileFormValues {
  name: string;
  inputNo: number;
  outputAction: OutputAction;
}

export function createFormValues(
  profile: ProfileFields | null,
  device: Device,
  index: number,
): ProfileFormValues {
  return {
    name: profile?.name ?? '',
    inputNo: profile?.inputNo ?? (isSupportedInput(device, index) ? index : 1),
    outputAction: profile
      ? pick(profile, ['action', 'output', 'durationSec'])
      : createDefaultOutputAction(device.options),
  };
}

export function convertToProfile(values: ProfileFormValues, index: number): ProfileFields {
  return { index, name: values.name.trim(), inputNo: values.inputNo, ...values.outputAction };
}
