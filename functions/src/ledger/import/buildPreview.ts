import { groupByKey } from '@footing/domain/arrays';
import { MAX_LEDGER_ACCOUNT_COUNT, MAX_MISSING_ROW_COUNT } from '@footing/domain/ledger/limits';
import type { CurrencyTotals, LedgerPreview, PreviewRow } from '@footing/domain/ledger/types';
import { pickLedgerFields, type ImportOutcome } from '@footing/domain/transactions/importRows';
import { computeTotals } from '../reader/computeTotals';
import { createCandidateFinder, findMissingRows } from './findMissingRows';
import { hasMemberActivity } from './hasMemberActivity';
import type { ImportPlan } from './planImport';
import type { StoredRow } from './readStoredRows';

const MAX_ROW_COUNT_PER_OUTCOME = 200;
const MAX_ROW_ERROR_COUNT = 2000;
const MAX_NAME_COUNT = 50;
const OUTCOMES: ImportOutcome[] = ['created', 'updated', 'unchanged'];

function toPreviewRow(row: PreviewRow): PreviewRow {
  return {
    ...pickLedgerFields(row),
    rowNumber: row.rowNumber,
    externalId: row.externalId,
    outcome: row.outcome,
  };
}

function computeCurrencyTotals(rows: PreviewRow[]): CurrencyTotals[] {
  return [...groupByKey(rows, row => row.currency)].map(([currency, currencyRows]) => ({
    currency,
    ...computeTotals(currencyRows),
  }));
}

function describeMissingRows(missingRows: StoredRow[], rows: PreviewRow[]): LedgerPreview['missingRows'] {
  if (missingRows.length === 0) {
    return [];
  }
  const findCandidates = createCandidateFinder(rows);
  return missingRows.slice(0, MAX_MISSING_ROW_COUNT).map(storedRow => ({
    ...pickLedgerFields(storedRow),
    transactionId: storedRow.id,
    hasActivity: hasMemberActivity(storedRow),
    candidates: findCandidates(storedRow).map(toPreviewRow),
  }));
}

export function buildPreview(plan: ImportPlan): LedgerPreview {
  const { rows, reading } = plan;
  const { rowCount, minDate, maxDate } = computeTotals(rows);
  // Rows with answers or receipts come first, so that truncation does not hide them.
  const missingRows = findMissingRows(rows, plan.storedRows.values()).sort(
    (first, second) => Number(hasMemberActivity(second)) - Number(hasMemberActivity(first)),
  );
  return {
    ...plan.counts,
    rowCount,
    minDate,
    maxDate,
    options: plan.options,
    isMappingRemembered: plan.rememberedMapping.optionSets.length > 0,
    columns: reading.columns,
    mapping: reading.mapping,
    dateOrder: reading.dateOrder,
    questions: reading.questions.map(question => ({
      ...question,
      choices: question.choices.slice(0, MAX_LEDGER_ACCOUNT_COUNT),
      selectedValues: question.selectedValues.slice(0, MAX_LEDGER_ACCOUNT_COUNT),
    })),
    accounts: [...new Set(rows.map(row => row.account))].filter(Boolean).slice(0, MAX_NAME_COUNT),
    totals: computeCurrencyTotals(rows),
    rows: OUTCOMES.flatMap(outcome =>
      rows.filter(row => row.outcome === outcome).slice(0, MAX_ROW_COUNT_PER_OUTCOME),
    ).map(toPreviewRow),
    rowErrorCount: reading.rowErrors.length,
    rowErrors: reading.rowErrors.slice(0, MAX_ROW_ERROR_COUNT),
    missingRowCount: missingRows.length,
    missingRows: describeMissingRows(missingRows, rows),
    unmatchedNames: [...plan.unmatchedNames].slice(0, MAX_NAME_COUNT),
  };
}
