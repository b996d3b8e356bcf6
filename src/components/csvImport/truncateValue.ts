const MAX_VALUE_LENGTH = 60;

/** Shortens text from a file for display: one cell can be as long as the whole file. */
export function truncateValue(text: string): string {
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}
