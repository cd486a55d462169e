// Leading apostrophes belong to both patterns, so that unescaping restores every text exactly.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const ESCAPED_FORMULA_PATTERN = /^'+[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return ESCAPED_FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
