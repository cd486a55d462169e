import type { ColumnMapping, LedgerOptions, LedgerQuestion, RowError } from '@footing/domain/ledger/reading';
import { buildExample, buildRowError, getCell, isMapped } from './cells';
import { readAmount, type LineFormat } from './parseLine';
import type { Cell, Decision, FileSource, Line, ParsedLine, Row } from './types';
import { getTotalSubject, isBalanceLabel, isUnambiguousTotalLabel } from './vocabulary';

/** A purchase can equal a sum of fewer rows by chance. */
const MIN_ADDEND_COUNT = 3;

interface Entry {
  rowNumber: number;
  amountCents: number;
  /** The result of `getTotalSubject` for the row's label. */
  totalSubject: string | null;
}

interface SeparatedRows {
  transactionLines: ParsedLine[];
  rowErrors: RowError[];
  question: LedgerQuestion | null;
}

function getLabel(row: Row, { payee, description }: ColumnMapping): Cell {
  return (
    getCell(row, payee) ||
    getCell(row, description) ||
    (row.cells.find(cell => isBalanceLabel(cell) || getTotalSubject(cell) !== null) ?? '')
  );
}

/** A total of outflows can lack its minus sign. */
function matchesSum({ amountCents }: Entry, sumCents: number): boolean {
  return amountCents === sumCents || amountCents === Math.abs(sumCents);
}

/** Whether each entry with a total's label is the sum of its group, or of all groups above it. */
function areAllSubtotals(entries: Entry[]): boolean {
  let [groupCents, runningCents] = [0, 0];
  for (const entry of entries) {
    if (entry.totalSubject === null) {
      groupCents += entry.amountCents;
      runningCents += entry.amountCents;
    } else if (matchesSum(entry, groupCents) || matchesSum(entry, runningCents)) {
      groupCents = 0;
    } else {
      return false;
    }
  }
  return true;
}

/** "Total" and "Total Wine" are also payees, so only its amount shows that such a row is a total. */
function findTotalsBySum(entries: Entry[]): Entry[] {
  const candidates = entries.filter(entry => entry.totalSubject !== null);
  const hasEnoughAddends = entries.slice(MIN_ADDEND_COUNT).some(entry => entry.totalSubject !== null);
  if (hasEnoughAddends && areAllSubtotals(entries)) {
    return candidates;
  }
  const addendCount = entries.length - candidates.length;
  const sumCents = entries.reduce((sum, entry) => sum + entry.amountCents, 0);
  return candidates.filter(
    entry =>
      (entry === entries[0] || entry === entries.at(-1)) &&
      addendCount >= (entry.totalSubject === '' ? 1 : MIN_ADDEND_COUNT) &&
      matchesSum(entry, sumCents - entry.amountCents),
  );
}

/** A file's sums can include the rows that are left out, such as pending ones, or omit them. */
function findTotalRowNumbers(parsedLines: ParsedLine[], allLines: Line[], format: LineFormat): Set<number> {
  const readSubject = (row: Row): string | null => getTotalSubject(getLabel(row, format.mapping));
  if (parsedLines.every(line => readSubject(line) === null)) {
    return new Set();
  }
  const allEntries = allLines.flatMap(line => {
    const amountCents = readAmount(line, format);
    return typeof amountCents === 'number'
      ? { rowNumber: line.rowNumber, amountCents, totalSubject: readSubject(line) }
      : [];
  });
  const parsedRowNumbers = new Set(parsedLines.map(line => line.rowNumber));
  const parsedEntries = allEntries.filter(entry => parsedRowNumbers.has(entry.rowNumber));
  return new Set([allEntries, parsedEntries].flatMap(findTotalsBySum).map(entry => entry.rowNumber));
}

/** Returns the rows labelled "Total", largest first, or else a longer label that could sum up the file. */
function findPossibleTotals(lines: ParsedLine[], mapping: ColumnMapping): ParsedLine[] {
  const readSubject = (line: ParsedLine): string | null => getTotalSubject(getLabel(line, mapping));
  const bareTotals = lines.filter(line => readSubject(line) === '');
  if (bareTotals.length > 0) {
    return bareTotals.sort((first, second) => Math.abs(second.amountCents) - Math.abs(first.amountCents));
  }
  return lines.filter(
    line =>
      (line === lines[0] || line === lines.at(-1)) &&
      readSubject(line) !== null &&
      lines.every(otherLine => Math.abs(otherLine.amountCents) <= Math.abs(line.amountCents)),
  );
}

/** A "Total" that matches no sum is a payee, or the total of a file from which rows were deleted. */
function choosePossibleTotals(
  lines: ParsedLine[],
  mapping: ColumnMapping,
  option: LedgerOptions['possibleTotals'],
): Decision<Set<ParsedLine>> {
  const candidates = findPossibleTotals(lines, mapping);
  const [largestLine] = candidates;
  if (!largestLine) {
    return { value: new Set(), question: null };
  }
  return {
    value: new Set(option === 'total' ? candidates : []),
    question: {
      kind: 'possibleTotal',
      isOpen: !option,
      choices: ['transaction', 'total'].map(value => ({ value, rowCount: candidates.length })),
      selectedValues: option ? [option] : [],
      example: buildExample(largestLine),
    },
  };
}

/** Returns the transactions, and an error for each total or balance that has a date and an amount. */
export function separateSummaryRows(
  parsedLines: ParsedLine[],
  allLines: Line[],
  format: LineFormat,
  source: FileSource,
  option: LedgerOptions['possibleTotals'],
): SeparatedRows {
  const { mapping } = format;
  // A row with an `externalId` is a record, and the last line of every journal entry equals a sum.
  if (isMapped(mapping.externalId) || source === 'doubleEntry') {
    return { transactionLines: parsedLines, rowErrors: [], question: null };
  }
  const totalRowNumbers = findTotalRowNumbers(parsedLines, allLines, format);
  // A ledger books an opening balance as an entry.
  const isFromBank = source !== 'ledgerReport';
  const remainingLines: ParsedLine[] = [];
  const rowErrors: RowError[] = [];
  for (const line of parsedLines) {
    const label = getLabel(line, mapping);
    if (isFromBank && isBalanceLabel(label)) {
      rowErrors.push(buildRowError(line, 'balanceRow', label));
    } else if (totalRowNumbers.has(line.rowNumber) || isUnambiguousTotalLabel(label)) {
      rowErrors.push(buildRowError(line, 'totalRow', label));
    } else {
      remainingLines.push(line);
    }
  }
  // An OFX file has no total rows.
  const totals = choosePossibleTotals(source === 'signed' ? [] : remainingLines, mapping, option);
  for (const line of totals.value) {
    rowErrors.push(buildRowError(line, 'totalRow', getLabel(line, mapping)));
  }
  return {
    transactionLines: remainingLines.filter(line => !totals.value.has(line)),
    rowErrors,
    question: totals.question,
  };
}
