/** A part of an address, from its own separator up to the next one. */
const PART_PATTERN = /.[^@._+]*(?=[@._+])/g;
/** An ending of this length fits a row at 320 points, so it stays whole and ".com" gets no line of its own. */
const MAX_UNBROKEN_LENGTH = 18;
const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a long address wrap between its parts instead of inside a word. The result is for display only. */
export function addEmailBreakPoints(email: string): string {
  return email.replace(PART_PATTERN, (part, offset: number) =>
    email.length - offset > MAX_UNBROKEN_LENGTH ? part + ZERO_WIDTH_SPACE : part,
  );
}
