import { deburr } from 'es-toolkit/string/deburr';

function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Whether each word of `query` occurs in one of `texts`, ignoring letter case and diacritics. */
export function matchesSearch(query: string, texts: string[]): boolean {
  const searchedText = normalizeText(texts.join(' '));
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
