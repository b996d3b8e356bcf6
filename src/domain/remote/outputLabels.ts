import { type Device, getOutputLabel, type OutputLabels } from '../device';

export const MAX_OUTPUT_LABEL_LENGTH = 30;

/** A `label` that is empty or equals the identifier removes the entry of `output`. */
export function setOutputLabel(labels: OutputLabels, output: string, label: string): OutputLabels {
  const otherLabels = labels.filter((entry) => entry.output !== output);
  return label === '' || label === output ? otherLabels : [...otherLabels, { output, label }];
}

/** Whether `label` is the label or identifier of another output, which makes a picker ambiguous. */
export function isDuplicateLabel(
  { options, outputLabels }: Pick<Device, 'options' | 'outputLabels'>,
  output: string,
  label: string,
): boolean {
  return options.outputs
    .filter((otherOutput) => otherOutput !== output)
    .flatMap((otherOutput) => [otherOutput, getOutputLabel(outputLabels, otherOutput)])
    .some((name) => name.toLowerCase() === label.toLowerCase());
}
