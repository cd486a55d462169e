import type { ColumnMapping, RowError } from '@footing/domain/ledger/reading';
import { MAX_EXTERNAL_ID_LENGTH, MAX_PAYEE_LENGTH } from '@footing/domain/transactions/limits';
import { buildRowError, getCell, getText, truncateText } from './cells';
import { findCurrency } from './parseAmountCell';
import { readTextField } from './readTextField';
import type { LedgerRow, ParsedLine, Row } from './types';
import { isPaymentRequest } from './vocabulary';

const MISSING_PAYEE = '(no payee)';
const REPLACEMENT_CHARACTER = '\ufffd';
/** Excel saves a long number as `2.02603E+15`, so different ids would overwrite one record. */
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

export interface RowFormat {
  mapping: ColumnMapping;
  reversedAccounts: Set<string>;
  defaultAccount: string;
  defaultCurrency: string | null;
}

/** Returns the currency that the row's amount cells name. Applied to the header, it finds `Amount (EUR)`. */
export function findAmountCurrency(row: Row, { amount, debit, credit }: ColumnMapping): string | null {
  return findCurrency([amount, debit, credit].map(columnIndex => getCell(row, columnIndex)).join(' '));
}

/** In a file that names both parties, the payee of an inflow is the company itself. */
function readCounterparty(line: ParsedLine, mapping: ColumnMapping, isInflow: boolean): string {
  const payer = readTextField(line, mapping, 'payer');
  if (payer && (line.cells.some(isPaymentRequest) ? !isInflow : isInflow)) {
    return payer;
  }
  return readTextField(line, mapping, 'payee') || readTextField(line.entryRow, mapping, 'payee');
}

/** The `externalId` is empty unless the file has one. */
export function buildLedgerRow(line: ParsedLine, format: RowFormat): LedgerRow | RowError {
  const { mapping } = format;
  const externalId = getText(line, mapping.externalId);
  if (externalId.length > MAX_EXTERNAL_ID_LENGTH) {
    return buildRowError(line, 'externalIdTooLong', externalId);
  }
  if (ROUNDED_NUMBER_PATTERN.test(externalId)) {
    return buildRowError(line, 'externalIdRounded', externalId);
  }
  const currencyText = getText(line, mapping.currency);
  if (!/^([a-z]{3}|\p{Sc})?$/iu.test(currencyText)) {
    return buildRowError(line, 'invalidCurrency', currencyText);
  }
  const columnCurrency = currencyText.length === 3 ? currencyText.toUpperCase() : findCurrency(currencyText);
  const description = readTextField(line, mapping, 'description');
  const sign = format.reversedAccounts.has(line.account) ? -1 : 1;
  const payee = readCounterparty(line, mapping, sign * line.amountCents > 0);
  const undecodableText = [payee, description, line.account, externalId].find(text =>
    text.includes(REPLACEMENT_CHARACTER),
  );
  if (undecodableText) {
    return buildRowError(line, 'undecodableText', undecodableText);
  }
  return {
    rowNumber: line.rowNumber,
    externalId,
    date: line.date,
    payee: payee || truncateText(description, MAX_PAYEE_LENGTH) || MISSING_PAYEE,
    // Firestore would store a negative zero as a floating-point number.
    amountCents: line.amountCents === 0 ? 0 : sign * line.amountCents,
    currency: columnCurrency ?? findAmountCurrency(line, mapping) ?? format.defaultCurrency,
    account: line.account || format.defaultAccount,
    description: payee ? description : '',
    category: readTextField(line, mapping, 'category'),
    categoryCode: readTextField(line, mapping, 'categoryCode'),
    dimension: readTextField(line, mapping, 'dimension'),
    bankId: getText(line, mapping.bankId),
  };
}
