/** "@" and every dot but the last, which would leave ".com" on a line of its own. */
const SEPARATOR_PATTERN = /@|\.(?=.*\.)/g;
const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a long address wrap between its parts instead of inside a word. The result is for display only. */
export function addEmailBreakPoints(email: string): string {
  return email.replace(SEPARATOR_PATTERN, separator => ZERO_WIDTH_SPACE + separator);
}
