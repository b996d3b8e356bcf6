import { formatAtLine } from '../atSyntax';

export function formatOutputLine(output: string, isOn: boolean): string {
  return formatAtLine('OUTPUT', [output, Number(isOn)]);
}

export function formatPulseLine(output: string, durationSec: number): string {
  return formatAtLine('PULSE', [output, durationSec]);
}
