import { compact } from 'es-toolkit/array/compact';
import { type Device, getOutputLabel } from '../domain/device';
import { DEFAULT_OPTIONS } from '../domain/firmware';
import { isInstantAction, type OutputAction } from '../domain/outputAction';
import { useAppTheme } from './useAppTheme';
import { useFormatters } from './useFormatters';

/** Presents the outputs of `device`, or the default outputs of a draft that has no device. */
export function useOutputs(device: Device | undefined) {
  const { colors, outputColors } = useAppTheme();
  const { formatAction, formatDuration } = useFormatters();
  const options = device?.options ?? DEFAULT_OPTIONS;
  const getLabel = (output: string) => getOutputLabel(device?.outputLabels, output);

  return {
    getLabel,
    getColor: (output: string) =>
      outputColors[options.outputs.indexOf(output) % outputColors.length] ?? colors.outline,
    /** Gives "Ring · Corridor bell · 5 s". */
    formatOutputAction: ({ action, output, durationSec }: OutputAction) =>
      compact([
        formatAction(action),
        getLabel(output),
        !isInstantAction(options, action) && formatDuration(durationSec),
      ]).join(' · '),
  };
}
