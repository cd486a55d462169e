import { createHash } from 'node:crypto';
import type { LedgerOptions, LedgerQuestion, RowError } from '@footing/domain/ledger/reading';
import { formatDecimalAmount } from '@footing/domain/money';
import { buildExample, buildRowError, toKeywords } from './cells';
import type { LedgerRow } from './types';

/** The prefix keeps a spreadsheet from reading an id as a number. */
const DERIVED_ID_PREFIX = 'L-';
const DIGEST_BYTE_COUNT = 12;

export interface IdentifiedRows {
  rows: LedgerRow[];
  rowErrors: RowError[];
  question: LedgerQuestion | null;
}

// Stored ids depend on this key and on deriveExternalId. A change makes every re-imported row a duplicate.
function getIdentityKey({ account, bankId, payee, date, amountCents }: LedgerRow): string {
  const name = bankId ? `id:${bankId}` : `payee:${toKeywords(payee)}`;
  return JSON.stringify([toKeywords(account), name, date, amountCents]);
}

function deriveExternalId(identityKey: string, occurrenceIndex: number): string {
  const digest = createHash('sha256').update(`${identityKey}${occurrenceIndex}`).digest();
  return DERIVED_ID_PREFIX + digest.toString('hex', 0, DIGEST_BYTE_COUNT);
}

function buildRepeatQuestion(row: LedgerRow, option: LedgerOptions['repeatedRows']): LedgerQuestion {
  const cells = [row.bankId, row.date, row.payee, formatDecimalAmount(row.amountCents)];
  return {
    kind: 'repeatedRowWithSameId',
    isOpen: !option,
    choices: [{ value: 'keep' }, { value: 'skip' }],
    selectedValues: [option ?? 'keep'],
    example: buildExample({ rowNumber: row.rowNumber, cells }),
  };
}

/**
 * Sets a derived id on each row that has none. The occurrence index keeps identical purchases apart, and is
 * the same in an overlapping export. Of several rows with one `externalId`, the last is used.
 */
export function assignExternalIds(
  allRows: LedgerRow[],
  option: LedgerOptions['repeatedRows'],
): IdentifiedRows {
  const lastRowsByExternalId = new Map(allRows.map(row => [row.externalId, row]));
  // The rows hold these ids anyway, whereas a map by identity key would keep a long string for each row.
  const countsByFirstId = new Map<string, number>();
  const result: IdentifiedRows = { rows: [], rowErrors: [], question: null };

  for (const row of allRows) {
    const { externalId, bankId } = row;
    if (externalId) {
      if (lastRowsByExternalId.get(externalId) === row) {
        result.rows.push(row);
      } else {
        result.rowErrors.push(buildRowError(row, 'repeatedExternalId', externalId));
      }
      continue;
    }
    const identityKey = getIdentityKey(row);
    const firstId = deriveExternalId(identityKey, 0);
    const occurrenceIndex = countsByFirstId.get(firstId) ?? 0;
    countsByFirstId.set(firstId, occurrenceIndex + 1);
    const repeatsBankId = bankId !== '' && occurrenceIndex > 0;
    if (repeatsBankId) {
      result.question ??= buildRepeatQuestion(row, option);
    }
    if (repeatsBankId && option === 'skip') {
      result.rowErrors.push(buildRowError(row, 'repeatedRow', bankId));
    } else {
      row.externalId = occurrenceIndex === 0 ? firstId : deriveExternalId(identityKey, occurrenceIndex);
      result.rows.push(row);
    }
  }
  return result;
}
