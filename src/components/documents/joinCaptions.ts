const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** The line wraps only between captions, so that it never separates an amount from its minus sign. */
export function joinCaptions(captions: (string | false)[]): string {
  return captions
    .filter(caption => caption !== false)
    .map(caption => caption.replace(/ /g, NO_BREAK_SPACE).replace('−', `−${WORD_JOINER}`))
    .join(' · ');
}
