import { deburr } from 'es-toolkit/string/deburr';

/** Removes letter case, diacritics and word separators: "Dni_Tygodnia " gives "dnitygodnia". */
export function normalizeKeyword(text: string): string {
  return deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/[\s\u200B_.:*]|\b-/g, '');
}
