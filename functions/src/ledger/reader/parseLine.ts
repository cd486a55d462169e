import type { ColumnMapping, DateOrder, RowError } from '@footing/domain/ledger/reading';
import { buildRowError, getCell, isMapped } from './cells';
import type { AmountFormat } from './chooseAmountFormat';
import { getAmountMarker, isDash, parseAmountCell } from './parseAmountCell';
import type { Line, ParsedLine } from './types';
import { getStatusCause, getTypeDirection, isBalanceLabel, isMemoType } from './vocabulary';

const AMOUNT_FIELDS = ['amount', 'debit', 'credit', 'fee'] as const;

export interface LineFormat extends AmountFormat {
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  columnCount: number;
}

/** An unquoted `1,234.56` in a comma-separated file becomes two cells and lengthens its row. */
function findSplitAmount(line: Line, columnIndex: number, columnCount: number): string | null {
  if (line.cells.length <= columnCount) {
    return null;
  }
  const joinedText = `${getCell(line, columnIndex)},${getCell(line, columnIndex + 1)}`;
  return /^\D*\d+,(\d{3}(\.\d+)?|\d{2})\)?$/.test(joinedText) ? joinedText : null;
}

function getAmountSign(line: Line, { mapping, signSource }: LineFormat): number {
  switch (signSource) {
    case 'amount':
      return 1;
    case 'direction':
      return getTypeDirection(getCell(line, mapping.direction));
    case 'creditMarker':
      return [mapping.amount, mapping.direction].some(index => getAmountMarker(getCell(line, index)) === 'cr')
        ? 1
        : -1;
  }
}

/** Returns the line's amount in cents, with a credit positive, or the reason why it has none. */
export function readAmount(line: Line, format: LineFormat): number | RowError {
  const { mapping, columnCount } = format;
  if ([mapping.amount, mapping.debit, mapping.credit].every(index => getCell(line, index) === '')) {
    return buildRowError(line, 'missingAmount', '');
  }
  const amountSign = getAmountSign(line, format);
  if (amountSign === 0) {
    return buildRowError(line, 'unknownDirection', getCell(line, mapping.direction));
  }
  let totalCents = 0;
  for (const field of AMOUNT_FIELDS) {
    const columnIndex = mapping[field];
    const cell = getCell(line, columnIndex);
    if (!isMapped(columnIndex) || cell === '' || format.factors[field] === 0 || isDash(cell)) {
      continue;
    }
    const splitAmount = findSplitAmount(line, columnIndex, columnCount);
    if (splitAmount) {
      return buildRowError(line, 'splitAmount', splitAmount);
    }
    const result = parseAmountCell(cell, format.decimalSeparator);
    if (!result.isValid) {
      return buildRowError(
        line,
        result.cause === 'tooManyDecimals' ? 'fractionalCents' : 'invalidAmount',
        cell,
      );
    }
    const amountCents = format.isInCents ? result.amountCents / 100 : result.amountCents;
    if (!Number.isInteger(amountCents)) {
      return buildRowError(line, 'fractionalCents', cell);
    }
    totalCents += amountCents * format.factors[field] * (field === 'amount' ? amountSign : 1);
  }
  return totalCents;
}

/** Reads the line's date and amount, or returns why the line is left out. */
export function parseLine(line: Line, format: LineFormat): ParsedLine | RowError {
  const { mapping } = format;
  const statusCause = line.status && getStatusCause(line.status);
  if (statusCause) {
    return buildRowError(line, statusCause, line.status);
  }
  const transactionType = getCell(line, mapping.direction);
  if (isMemoType(transactionType)) {
    return buildRowError(line, 'failed', transactionType);
  }
  const date = line.dateReadings?.[format.dateOrder];
  if (!date) {
    const dateCell = getCell(line.entryRow, mapping.date);
    // Some banks write "Pending" instead of a date.
    const cause = getStatusCause(String(dateCell)) ?? (dateCell === '' ? 'missingDate' : 'invalidDate');
    return buildRowError(line, cause, dateCell);
  }
  const payee = getCell(line, mapping.payee);
  if (!isMapped(mapping.externalId) && isBalanceLabel(payee)) {
    return buildRowError(line, 'balanceRow', payee);
  }
  const amountCents = readAmount(line, format);
  if (typeof amountCents !== 'number') {
    return amountCents;
  }
  const { rowNumber, cells, entryRow, account } = line;
  return { rowNumber, cells, entryRow, account, date, amountCents };
}
