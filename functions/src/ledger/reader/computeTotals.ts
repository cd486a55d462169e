import type { LedgerTotals } from '@footing/domain/ledger/reading';
import type { LedgerFields } from '@footing/domain/transactions/types';

export function computeTotals(rows: Pick<LedgerFields, 'date' | 'amountCents'>[]): LedgerTotals {
  const totals: LedgerTotals = {
    rowCount: rows.length,
    inflowCents: 0,
    outflowCents: 0,
    minDate: null,
    maxDate: null,
  };
  for (const { date, amountCents } of rows) {
    totals[amountCents < 0 ? 'outflowCents' : 'inflowCents'] += amountCents;
    if (totals.minDate === null || date < totals.minDate) {
      totals.minDate = date;
    }
    if (totals.maxDate === null || date > totals.maxDate) {
      totals.maxDate = date;
    }
  }
  return totals;
}
