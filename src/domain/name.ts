import { deburr } from 'es-toolkit/string/deburr';
import { findNonAsciiCharacter } from './text';

export const MAX_NAME_LENGTH = 16;

export type NameError = 'empty' | 'nonAscii' | 'tooLong' | 'untrimmed';

/** Checks the name of an event or a profile against what the firmware accepts. */
export function getNameError(name: string): NameError | null {
  if (name.trim() === '') return 'empty';
  if (findNonAsciiCharacter(name) !== null) return 'nonAscii';
  if (name !== name.trim()) return 'untrimmed';
  if (name.length > MAX_NAME_LENGTH) return 'tooLong';
  return null;
}

/** Returns the closest valid name, or null if no character of `name` has an ASCII form. */
export function suggestValidName(name: string): string | null {
  const asciiName = deburr(name)
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[–—−]/g, '-')
    .replace(/…/g, '...')
    .replace(/[^\x20-\x7E\s]/gu, '')
    .replace(/\s+/g, ' ');
  return asciiName.trim().slice(0, MAX_NAME_LENGTH).trim() || null;
}

/** Replaces each invalid name with its suggestion, or with `fallbackName` if it has none. */
export function fixInvalidNames<Item extends { name: string }>(
  items: Item[],
  fallbackName: string,
): Item[] {
  return items.map((item) =>
    getNameError(item.name) === null
      ? item
      : { ...item, name: suggestValidName(item.name) ?? fallbackName },
  );
}
