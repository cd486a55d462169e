/** Folds case, accents, runs of white space and the curly apostrophe that phone keyboards insert. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase().replace(/\s+/g, ' ').trim();
  // Hermes normalizes through a call into the platform, which is too slow to make for every record.
  if (/^[ -~]*$/.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'");
}
