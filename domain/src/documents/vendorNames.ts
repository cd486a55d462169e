const GENERIC_WORDS = new Set(['the', 'and', 'inc', 'llc', 'ltd', 'co', 'corp', 'gmbh', 'com', 'www']);
const MIN_PARTIAL_LENGTH = 4;

function splitIntoWords(name: string): string[] {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s!-/:-@[-`{-~]+/)
    .filter(word => word !== '' && !GENERIC_WORDS.has(word));
}

/** True if `words` contain `name` from the start of a word, ignoring spaces. */
function containsName(words: string[], nameWords: string[]): boolean {
  const name = nameWords.join('');
  return (
    words.includes(name) ||
    (name.length >= MIN_PARTIAL_LENGTH &&
      words.some((_, index) => words.slice(index).join('').startsWith(name)))
  );
}

/**
 * Compares a typed vendor with a bank's payee, which adds prefixes and store numbers, drops spaces and
 * truncates: "Blue Bottle Coffee" matches "SQ *BLUE BOTTLE COF 0412".
 */
export function isSameVendor(vendor: string, payee: string): boolean {
  const vendorWords = splitIntoWords(vendor);
  const payeeWords = splitIntoWords(payee);
  return containsName(payeeWords, vendorWords.slice(0, 2)) || containsName(vendorWords, payeeWords);
}
