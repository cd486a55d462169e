import { countDaysBetween } from '@footing/domain/dates';
import { DATE_ORDERS, type ColumnMapping, type DateOrder } from '@footing/domain/ledger/reading';
import { buildExample, getCell } from './cells';
import type { Decision, Line } from './types';

interface OrderFit {
  order: DateOrder;
  dateCount: number;
  spanDayCount: number;
}

function measureFit(lines: Line[], order: DateOrder): OrderFit {
  const dates = lines.flatMap(line => line.dateReadings?.[order] ?? []);
  const distinctDates = [...new Set(dates)].sort();
  const [minDate, maxDate] = [distinctDates[0], distinctDates.at(-1)];
  const spanDayCount = minDate && maxDate ? countDaysBetween(minDate, maxDate) : Infinity;
  return { order, dateCount: dates.length, spanDayCount };
}

/** Returns the orders that the dates allow. The one that reads most dates within the fewest days is first. */
function findPossibleOrders(lines: Line[], preferredOrders: readonly DateOrder[]): DateOrder[] {
  const fits = preferredOrders
    .map(order => measureFit(lines, order))
    .filter(fit => fit.dateCount > 0)
    .sort((first, second) => second.dateCount - first.dateCount || first.spanDayCount - second.spanDayCount)
    // Nearly every dd/mm/yy date is also a yy/mm/dd date, so that rare order counts only as the best fit.
    .filter((fit, index) => fit.order !== 'year-first' || index === 0);
  const completeFits = fits.filter(fit => fit.dateCount === lines.length);
  return (completeFits.length > 0 ? completeFits : fits).map(fit => fit.order);
}

function countReadings({ dateReadings }: Line, orders: readonly DateOrder[]): number {
  return new Set(orders.map(order => dateReadings?.[order])).size;
}

/** One order applies to the whole file. The value is null when no date depends on it. */
export function chooseDateOrder(
  allLines: Line[],
  mapping: ColumnMapping,
  option: DateOrder | undefined,
): Decision<DateOrder | null> {
  const lines = allLines.filter(line => countReadings(line, DATE_ORDERS) > 1);
  const hasPeriods = lines.some(line => /^\d+\./.test(String(getCell(line, mapping.date))));
  const orders = findPossibleOrders(
    lines,
    hasPeriods ? ['day-first', 'month-first', 'year-first'] : DATE_ORDERS,
  );
  const order = orders.find(candidate => candidate === option) ?? orders[0] ?? null;
  const ambiguousLines = lines.filter(line => countReadings(line, orders) > 1);
  const exampleLine =
    ambiguousLines.find(line => orders.every(candidate => line.dateReadings?.[candidate])) ??
    ambiguousLines[0];
  if (!order || !exampleLine) {
    return { value: order, question: null };
  }
  return {
    value: order,
    question: {
      kind: 'dateOrder',
      isOpen: order !== option,
      choices: orders.map(value => {
        const date = exampleLine.dateReadings?.[value];
        return date ? { value, date } : { value };
      }),
      selectedValues: [order],
      example: buildExample(exampleLine, [getCell(exampleLine.entryRow, mapping.date)]),
    },
  };
}
