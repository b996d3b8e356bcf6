/** Adds an apostrophe to text that a spreadsheet would run as a formula. */
export function addFormulaGuard(text: string): string {
  // Text that already starts with apostrophes is guarded too, which keeps the guard reversible.
  return /^'*[=+\-@]/.test(text) ? `'${text}` : text;
}

/** The inverse of `addFormulaGuard`. */
export function removeFormulaGuard(text: string): string {
  return /^'+[=+\-@]/.test(text) ? text.slice(1) : text;
}
