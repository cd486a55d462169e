import Papa from 'papaparse';
import { DomainError } from '@footing/domain/errors';
import { MAX_LEDGER_COLUMN_COUNT, requireLedgerRowCount } from '@footing/domain/ledger/limits';
import { MAX_CELL_LENGTH } from './cells';
import { hasDateAndAmount, MAX_LEADING_ROW_COUNT } from './findTable';
import { isKnownHeaderRow } from './headerNames';
import type { Row } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;

/**
 * Papa Parse reads a quote as literal text when a space precedes it. It also finds no end to a field that
 * only starts with a quoted word, such as `"Acme" Corp` in a pasted table.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  if (!/ "|" /.test(text)) {
    return text;
  }
  const quotedField = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const character = `[^"\\n${delimiter}]`;
  const partlyQuotedField = new RegExp(
    `(?<=^|[${delimiter}])"${character}+" +(?! )${character}+(?=$|[${delimiter}])`,
    'gm',
  );
  return text
    .replace(quotedField, '$1$2')
    .replace(partlyQuotedField, field => `"${field.replaceAll('"', '""')}"`);
}

/** Some banks write `="0012"` to keep Excel from converting a value. */
function toCells(fields: string[]): string[] {
  return fields.slice(0, MAX_LEDGER_COLUMN_COUNT).map(field =>
    field
      .trim()
      .slice(0, MAX_CELL_LENGTH)
      .replace(/^="([^"]*)"$/, '$1'),
  );
}

/** Papa Parse's own guess counts fields, which title rows and decimal commas mislead. */
function detectDelimiter(text: string): string {
  const sampleText = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(normalizeQuotes(sampleText, delimiter), {
      delimiter,
      newline: '\n',
      preview: MAX_LEADING_ROW_COUNT,
    });
    return data
      .map((fields, index) => ({ rowNumber: index + 1, cells: toCells(fields) }))
      .filter(row => hasDateAndAmount(row) || isKnownHeaderRow(row)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readCsvRows(fileText: string): Row[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const rows: Row[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(normalizeQuotes(text, delimiter).trimEnd(), {
    delimiter,
    newline: '\n',
    step: ({ data: fields, errors }) => {
      rowNumber += 1;
      // An unbalanced quote joins the following rows into one field, which would drop them unnoticed.
      if (errors.length > 0 && fields.some(field => field.includes('\n'))) {
        throw new DomainError('ledger-unclosed-quote', `rowNumber=${rowNumber} has an unbalanced quote`, {
          rowNumber,
        });
      }
      const cells = toCells(fields);
      if (cells.some(cell => cell !== '')) {
        rows.push({ rowNumber, cells });
        requireLedgerRowCount(rows.length - MAX_LEADING_ROW_COUNT);
      }
    },
  });
  return rows;
}
