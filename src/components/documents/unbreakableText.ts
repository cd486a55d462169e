import { joinDetails } from '../../utils/joinDetails';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Keeps `text` on one line, which includes an amount and its minus sign. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE).replace('−', `−${WORD_JOINER}`);
}

/** Like `joinDetails`, for a line that wraps only between `parts`. */
export function joinUnbreakableDetails(parts: (string | false)[]): string {
  return joinDetails(parts.map(part => part && preventLineBreaks(part)));
}
