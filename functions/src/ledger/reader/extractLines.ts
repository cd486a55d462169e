import type { ColumnMapping, RowError } from '@footing/domain/ledger/reading';
import { MAX_ACCOUNT_LENGTH } from '@footing/domain/transactions/limits';
import {
  buildRowError,
  cleanText,
  getCell,
  getFilledCells,
  getText,
  hasAmount,
  hasDigit,
  isMapped,
  toKeywords,
  truncateText,
} from './cells';
import { isKnownHeaderRow } from './headerNames';
import { isAmountCell } from './parseAmountCell';
import { parseDate } from './parseDate';
import { readTextField } from './readTextField';
import type { DateReadings, Line, Row, Table } from './types';
import { getStatusCause, getTotalSubject, isBalanceLabel, isUnambiguousTotalLabel } from './vocabulary';

/** A transaction that was saved with another separator than the rest of the file. */
const UNSPLIT_ROW_PATTERN = /\d[-/.]\d{1,2}[-/.]\d{1,4}"?[,;\t|]/;

type RowKind = 'transaction' | 'header' | 'heading' | 'summary' | 'note';

interface ClassifiedRow {
  row: Row;
  kind: RowKind;
  dateReadings: DateReadings | null;
}

export interface ExtractedLines {
  lines: Line[];
  rowErrors: RowError[];
  /** Whether the rows are grouped under account headings, as in a general ledger. */
  hasSections: boolean;
}

function hasSummaryLabel(row: Row, mapping: ColumnMapping): boolean {
  const labelIndex = row.cells.findIndex(cell => cell !== '');
  const label = getCell(row, labelIndex);
  const subject = getTotalSubject(label);
  // "Total Wine" in the payee column is a transaction that lacks its date.
  const isPayee = labelIndex === mapping.payee && !/^(|debits?|credits?|amount)$/.test(subject ?? '');
  const hasTotalAsDate = getTotalSubject(getCell(row, mapping.date)) !== null;
  return row.cells.some(isBalanceLabel) || hasTotalAsDate || (subject !== null && !isPayee);
}

function classifyUndatedRow(row: Row, mapping: ColumnMapping): RowKind {
  const filledCells = getFilledCells(row);
  if (isKnownHeaderRow(row)) {
    return 'header';
  }
  const dateCell = getCell(row, mapping.date);
  if (hasSummaryLabel(row, mapping) || (dateCell === '' && filledCells.every(isAmountCell))) {
    return 'summary';
  }
  if (filledCells.length === 1) {
    return UNSPLIT_ROW_PATTERN.test(String(filledCells[0])) ? 'transaction' : 'heading';
  }
  const fillsMainColumns = [mapping.date, mapping.payee, mapping.amount].every(
    index => getCell(row, index) !== '',
  );
  return hasDigit(dateCell) || hasAmount(row, mapping) || fillsMainColumns ? 'transaction' : 'note';
}

function classifyRow(row: Row, mapping: ColumnMapping, dateReadings: DateReadings | null): ClassifiedRow {
  if (!dateReadings) {
    return { row, dateReadings, kind: classifyUndatedRow(row, mapping) };
  }
  const isBalance = !hasAmount(row, mapping) && row.cells.some(isBalanceLabel);
  return { row, dateReadings, kind: isBalance ? 'summary' : 'transaction' };
}

/** Many rows share a date, so each distinct date is parsed and held in memory once. */
function classifyRows(rows: Row[], mapping: ColumnMapping): ClassifiedRow[] {
  const dateCells = new Set(rows.map(row => getCell(row, mapping.date)));
  const readingsByCell = new Map([...dateCells].map(cell => [cell, parseDate(cell)]));
  return rows.map(row => classifyRow(row, mapping, readingsByCell.get(getCell(row, mapping.date)) ?? null));
}

function getLabel(row: Row): string {
  return truncateText(cleanText(String(getFilledCells(row)[0])), MAX_ACCOUNT_LENGTH);
}

/** A row names an account when a total repeats its label, as `Total for Checking` does. It can hold a balance. */
function findAccountHeadings(rows: ClassifiedRow[]): Set<ClassifiedRow> {
  const totalSubjects = new Set(
    rows.filter(({ kind }) => kind === 'summary').map(({ row }) => getTotalSubject(getLabel(row))),
  );
  totalSubjects.delete('');
  return new Set(
    rows
      .filter(({ kind }) => kind === 'heading' || kind === 'note')
      .filter(({ row }) => totalSubjects.has(toKeywords(getLabel(row)))),
  );
}

function isContinuation(row: Row, mapping: ColumnMapping): boolean {
  return getCell(row, mapping.date) === '' && getCell(row, mapping.account) !== '';
}

/** A row with an account and an amount is a journal's line, even with a memo such as "Balance of invoice 12". */
function isJournalLine({ row, kind }: ClassifiedRow, mapping: ColumnMapping): boolean {
  if (kind !== 'summary') {
    return kind === 'transaction';
  }
  const account = getCell(row, mapping.account);
  const hasTotalAsAccount = getTotalSubject(account) === '' || isUnambiguousTotalLabel(account);
  return isContinuation(row, mapping) && hasAmount(row, mapping) && !hasTotalAsAccount;
}

/** A journal dates only the first of an entry's two or more lines. */
function isJournal(rows: ClassifiedRow[], mapping: ColumnMapping): boolean {
  const journalLines = rows.filter(row => isJournalLine(row, mapping));
  const continuations = journalLines.filter(({ row }) => isContinuation(row, mapping));
  return (
    continuations.length >= journalLines.length / 2 &&
    continuations.some(({ kind }) => kind === 'transaction')
  );
}

/** "Cash" and "CASH" are one account, which takes its first spelling. */
function unifyAccountNames(lines: Line[]): void {
  const namesByKey = new Map<string, string>();
  for (const line of lines) {
    const key = line.account.toLowerCase();
    line.account = namesByKey.get(key) ?? line.account;
    namesByKey.set(key, line.account);
  }
}

/** Drops titles, headings, balances and totals, and gives each remaining row its date and account. */
export function extractLines(table: Table, mapping: ColumnMapping): ExtractedLines {
  const rows = classifyRows(table.rows, mapping);
  const accountHeadings = findAccountHeadings(rows);
  const hasSections = accountHeadings.size > 0;
  const hasEntries = isJournal(rows, mapping);
  const lines: Line[] = [];
  const rowErrors: RowError[] = [...(table.rowErrors ?? [])];
  let heading = '';
  let isUnderOtherHeader = false;
  let entry: ClassifiedRow | undefined;

  for (const classifiedRow of rows) {
    const { row, kind } = classifiedRow;
    if (kind === 'heading' || accountHeadings.has(classifiedRow)) {
      heading = getLabel(row);
    } else if (kind === 'header') {
      isUnderOtherHeader = toKeywords(row.cells.join(' ')) !== toKeywords(table.header?.join(' ') ?? '');
    } else if (isUnderOtherHeader && kind !== 'summary') {
      rowErrors.push(buildRowError(row, 'differentColumns', ...row.cells));
    } else if (hasEntries ? isJournalLine(classifiedRow, mapping) : kind === 'transaction') {
      entry = entry && hasEntries && isContinuation(row, mapping) ? entry : classifiedRow;
      const isUnderStatusHeading = !hasSections && getStatusCause(heading) !== null;
      lines.push({
        rowNumber: row.rowNumber,
        cells: row.cells,
        entryRow: entry.row,
        dateReadings:
          getCell(entry.row, mapping.date) === ''
            ? parseDate(getCell(entry.row, mapping.postedDate))
            : entry.dateReadings,
        account: readTextField(row, mapping, 'account') || (hasSections ? heading : ''),
        status: isUnderStatusHeading ? heading : getText(row, mapping.status),
      });
    }
  }
  if (!isMapped(mapping.externalId)) {
    unifyAccountNames(lines);
  }
  return { lines, rowErrors, hasSections };
}
