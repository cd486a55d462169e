import type { ReactElement } from 'react';
import { FilterPills } from '../common/FilterPills';

interface QuickPhrasesProps {
  phrases: readonly string[];
  text: string;
  onChangeText: (text: string) => void;
  parentPadding?: number;
}

/** Pills that fill a text field. A phrase replaces another phrase, and is appended to typed text. */
export function QuickPhrases({
  phrases,
  text,
  onChangeText,
  parentPadding,
}: QuickPhrasesProps): ReactElement {
  const trimmedText = text.trim();

  function insertPhrase(phrase: string): void {
    if (trimmedText === '' || phrases.includes(trimmedText)) {
      onChangeText(phrase);
    } else if (!trimmedText.includes(phrase)) {
      onChangeText(`${trimmedText}\n${phrase}`);
    }
  }

  return (
    <FilterPills
      options={phrases.map(phrase => ({ value: phrase, label: phrase }))}
      value={trimmedText}
      parentPadding={parentPadding}
      onChange={insertPhrase}
    />
  );
}
