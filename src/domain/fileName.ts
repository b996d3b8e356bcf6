const MAX_BASE_NAME_LENGTH = 50;
const DEFAULT_BASE_NAME = 'Kurant';

/** Builds a file name that is valid on every system from text that the user typed. */
export function createFileName(title: string, extension: 'csv' | 'json' | 'txt'): string {
  const words = title.normalize().match(/[\p{L}\p{N}]+/gu) ?? [DEFAULT_BASE_NAME];
  const baseName = [...words.join('-')].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${baseName}.${extension}`;
}
