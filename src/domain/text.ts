/** The limit for the local name of a device, a draft or a backup. */
export const MAX_TITLE_LENGTH = 60;

const textEncoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return textEncoder.encode(text).length;
}

/** Returns the first character outside 0x20-0x7E, or null if there is none. */
export function findNonAsciiCharacter(text: string): string | null {
  return /[^\x20-\x7E]/u.exec(text)?.[0] ?? null;
}

/** Returns `title`, with the lowest number that makes it unique in `existingTitles` if needed. */
export function createUniqueTitle(title: string, existingTitles: string[]): string {
  let uniqueTitle = title;
  for (let suffix = 2; existingTitles.includes(uniqueTitle); suffix += 1) {
    uniqueTitle = `${title} (${suffix})`;
  }
  return uniqueTitle;
}
