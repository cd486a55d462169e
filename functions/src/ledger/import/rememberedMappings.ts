import { createHash } from 'node:crypto';
import { MAX_LEDGER_ACCOUNT_COUNT } from '@footing/domain/ledger/limits';
import type { LedgerOptions } from '@footing/domain/ledger/reading';
import { encodeRecord } from '../../core/encodeRecord';
import { getReference, readDocument } from '../../core/records';
import { getText, toKeywords } from '../reader/cells';
import { lacksDebitOrCredit, sampleColumns } from '../reader/columns';
import { mapColumns } from '../reader/mapColumns';
import type { LedgerReading } from '../reader/readLedger';
import type { Table } from '../reader/types';

const MAPPINGS_COLLECTION = 'ledgerMappings';
const MAX_OPTION_SET_COUNT = 20;

/** The answers that staff have given for one company's files of one layout. */
export interface RememberedMapping {
  id: string;
  companyId: string;
  /** One for each `accountName`, most recent first. A bank uses one layout for all of its accounts. */
  optionSets: LedgerOptions[];
  /** The accounts from which staff have selected. */
  knownAccounts: string[];
}

function describeLayout(table: Table): unknown {
  const columns = sampleColumns(table);
  const { date, amount, debit, credit, account } = mapColumns(table, columns, undefined).value;
  if (table.format === 'ofx') {
    // All OFX files have the same columns, so their accounts tell them apart.
    return [...new Set(table.rows.map(row => getText(row, account)))];
  }
  return table.header?.map(toKeywords) ?? [columns.length, date, amount ?? [debit, credit]];
}

export async function readRememberedMapping(companyId: string, table: Table): Promise<RememberedMapping> {
  const layoutHash = createHash('sha256')
    .update(JSON.stringify(describeLayout(table)))
    .digest('hex');
  const id = `${companyId}_${layoutHash}`;
  const mapping = await readDocument<RememberedMapping>(MAPPINGS_COLLECTION, id);
  return mapping ?? { id, companyId, optionSets: [], knownAccounts: [] };
}

/** Without `accountName`, the account is remembered only while the layout has been used for a single one. */
export function getRememberedOptions({ optionSets }: RememberedMapping, accountName?: string): LedgerOptions {
  const matchingOptions = optionSets.find(options =>
    accountName ? options.accountName === accountName : optionSets.length === 1,
  );
  if (matchingOptions) {
    return matchingOptions;
  }
  // Two banks can use the same headers, so only the columns carry over to another account.
  const columns = optionSets[0]?.columns;
  return columns ? { columns } : {};
}

export function listSelectableAccounts({ questions }: Pick<LedgerReading, 'questions'>): string[] {
  const choices = questions.find(question => question.kind === 'accountSelection')?.choices ?? [];
  return choices.map(choice => choice.value);
}

export async function saveMapping(
  mapping: RememberedMapping,
  options: LedgerOptions,
  reading: Pick<LedgerReading, 'dateOrder' | 'questions'>,
): Promise<void> {
  // An order that this file proves also decides a later file that has only ambiguous dates.
  const optionSet = reading.dateOrder ? { ...options, dateOrder: reading.dateOrder } : { ...options };
  // These answers concern one file only.
  delete optionSet.sheet;
  delete optionSet.possibleTotals;
  delete optionSet.repeatedRows;
  // The missing column is empty in this file, and can be filled in the next.
  if (optionSet.columns && lacksDebitOrCredit(optionSet.columns)) {
    delete optionSet.columns;
  }
  const otherOptionSets = mapping.optionSets.filter(({ accountName }) => accountName !== options.accountName);
  const knownAccounts = new Set([...listSelectableAccounts(reading), ...mapping.knownAccounts]);
  const record: RememberedMapping = {
    ...mapping,
    optionSets: [optionSet, ...otherOptionSets].slice(0, MAX_OPTION_SET_COUNT),
    knownAccounts: [...knownAccounts].slice(0, MAX_LEDGER_ACCOUNT_COUNT),
  };
  await getReference(MAPPINGS_COLLECTION, mapping.id).set(encodeRecord(record));
}
