/** A signed decimal integer or a double-quoted string. */
export type AtField = string | number;

// One field with its trailing comma: a quoted string, or anything up to the next comma.
const FIELD_PATTERN = /(?:"((?:[^"\\]|\\[^])*)"|([^,]*))(?:,|$)/g;

function formatField(field: AtField): string {
  if (typeof field === 'number') {
    if (!Number.isSafeInteger(field)) {
      throw new RangeError(`A numeric field must be an integer, received ${field}`);
    }
    return String(field);
  }
  // The value is left out of the message because it may be a password.
  if (/[\r\n]/.test(field)) throw new RangeError('A string field must not contain CR or LF');
  return `"${field.replace(/[\\",]/g, '\\$&')}"`;
}

/** Formats `AT+<name>=<fields>`, without the line terminator. */
export function formatAtLine(name: string, fields: AtField[]): string {
  return `AT+${name}=${fields.map(formatField).join(',')}`;
}

/** Parses comma-separated fields. A malformed field becomes null, which every schema rejects. */
export function parseFields(text: string): (AtField | null)[] {
  return [...text.matchAll(FIELD_PATTERN)]
    .filter(([match]) => match !== '')
    .map(([, quotedText, bareText = '']) => {
      if (quotedText !== undefined) return quotedText.replace(/\\([\\",])/g, '$1');
      return /^[+-]?\d+$/.test(bareText) ? Number(bareText) : null;
    });
}
