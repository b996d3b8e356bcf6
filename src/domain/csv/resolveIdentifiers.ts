import { DEFAULT_OPTIONS } from '../firmware';
import { normalizeKeyword } from './normalizeKeyword';
import type { CsvOptions } from './types';

const ACTION_BY_KEYWORD = new Map([
  ['bell', 'ring'],
  ['dzwonek', 'ring'],
  ['impuls', 'pulse'],
  ['wlacz', 'on'],
  ['wl', 'on'],
  ['wylacz', 'off'],
  ['wyl', 'off'],
  ['przelacz', 'toggle'],
]);

// Both functions return unknown text unchanged: another device may have that action or output.

export function resolveAction(text: string, device: CsvOptions['device']): string {
  const actions = (device?.options ?? DEFAULT_OPTIONS).actions.map(({ name }) => name);
  if (actions.includes(text)) return text;
  const keyword = normalizeKeyword(text);
  return (
    actions.find((action) => normalizeKeyword(action) === keyword) ??
    ACTION_BY_KEYWORD.get(keyword) ??
    text
  );
}

export function resolveOutput(text: string, device: CsvOptions['device']): string {
  const { outputs } = device?.options ?? DEFAULT_OPTIONS;
  if (outputs.includes(text)) return text;
  const keyword = normalizeKeyword(text);
  const [labelMatch, ...otherLabelMatches] =
    device?.outputLabels.filter(({ label }) => normalizeKeyword(label) === keyword) ?? [];
  if (labelMatch && otherLabelMatches.length === 0) return labelMatch.output;
  return outputs.find((output) => normalizeKeyword(output) === keyword) ?? text;
}
