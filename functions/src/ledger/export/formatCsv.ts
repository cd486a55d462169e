import { formatDecimalAmount } from '@footing/domain/money';
import { escapeFormula } from '../spreadsheetText';

/** Excel reads a file without a byte order mark in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

export type CsvValue = string | { amountCents: number } | null | undefined;

/** The header of each column, with the function that returns its value. */
export type CsvColumns<Item> = Record<string, (item: Item) => CsvValue>;

function formatValue(value: CsvValue): string {
  if (typeof value === 'string') {
    return escapeFormula(value);
  }
  return value ? formatDecimalAmount(value.amountCents) : '';
}

/** In a spreadsheet, amounts are numbers and no text is a formula. Every line ends with a line end. */
export async function formatCsv<Item>(
  items: Item[],
  columns: CsvColumns<Item>,
  { hasHeader }: { hasHeader: boolean },
): Promise<string> {
  const { default: Papa } = await import('papaparse');
  const rows = items.map(item => Object.values(columns).map(getValue => formatValue(getValue(item))));
  // Where the list separator is a semicolon, a spreadsheet would start a new cell inside unquoted text.
  const needsQuotes = (value: string): boolean => /[;\t]/.test(value);
  const text = Papa.unparse(hasHeader ? [Object.keys(columns), ...rows] : rows, {
    newline: LINE_END,
    quotes: needsQuotes,
  });
  return `${hasHeader ? BYTE_ORDER_MARK : ''}${text}${text && LINE_END}`;
}
