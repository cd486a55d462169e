import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  url?: string;
}

// A bare name is not a link, because file names such as `receipts.zip` end in a top-level domain.
const WEB_ADDRESS_PATTERN = /^(https?:\/\/|www\.)/i;
// linkifyjs builds its tokenizer on first use, which text without any of these can skip.
const LINK_MARKER_PATTERN = /:\/\/|www\.|@/i;

/** Splits `text` at its web and e-mail addresses. No other scheme becomes a link. */
export function splitIntoLinks(text: string): TextSegment[] {
  if (!LINK_MARKER_PATTERN.test(text)) {
    return [{ text }];
  }
  return tokenize(text).map(token => {
    const tokenText = token.toString();
    const isLink = token.t === 'email' || (token.t === 'url' && WEB_ADDRESS_PATTERN.test(tokenText));
    return isLink ? { text: tokenText, url: token.toHref('https') } : { text: tokenText };
  });
}
