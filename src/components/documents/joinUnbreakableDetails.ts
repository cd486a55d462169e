import { joinDetails } from '../../utils/joinDetails';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** The line wraps only between `parts`, so that it never separates an amount from its minus sign. */
export function joinUnbreakableDetails(parts: (string | false)[]): string {
  return joinDetails(
    parts.map(part => part && part.replace(/ /g, NO_BREAK_SPACE).replace('−', `−${WORD_JOINER}`)),
  );
}
