const PUNCTUATION_PATTERN = /[!"#$%&'()*+,\-./:;<=>?@[\]_{|}~‘’“”–—·]/g;

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(word => word !== '');
}

/** Returns the first letters of the first `maxLength` words: "Maya Chen" gives "MC". */
export function getInitials(name: string, maxLength = 2): string {
  return splitWords(name.normalize('NFC').replace(PUNCTUATION_PATTERN, ''))
    .slice(0, maxLength)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}
