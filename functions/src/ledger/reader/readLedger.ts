import type {
  ColumnMapping,
  DateOrder,
  LedgerColumn,
  LedgerOptions,
  LedgerQuestion,
  RowError,
} from '@footing/domain/ledger/reading';
import { assignExternalIds } from './assignExternalIds';
import { buildLedgerRow, findAmountCurrency, type RowFormat } from './buildLedgerRow';
import { formatCells, isMapped } from './cells';
import { chooseAmountFormat } from './chooseAmountFormat';
import { chooseDateOrder } from './chooseDateOrder';
import { chooseSignConvention, type SignContext } from './chooseSignConvention';
import { isMappingComplete, sampleColumns } from './columns';
import { extractLines } from './extractLines';
import { hasLedgerDebits } from './hasLedgerDebits';
import { isCardHeader, isDebitHeader } from './headerNames';
import { loadTable } from './loadTable';
import { mapColumns } from './mapColumns';
import { parseLine, type LineFormat } from './parseLine';
import { removeTextMarkers } from './removeTextMarkers';
import { detectSource, selectAccounts } from './selectAccounts';
import { separateSummaryRows } from './separateSummaryRows';
import type { Decision, LedgerRow, Line, Table } from './types';

export interface LedgerReading {
  columns: LedgerColumn[];
  mapping: ColumnMapping;
  dateOrder: DateOrder | null;
  /** In the order in which to ask them. An open question was read with its suggested answer. */
  questions: LedgerQuestion[];
  rows: LedgerRow[];
  rowErrors: RowError[];
}

type RowsReading = Omit<LedgerReading, 'columns' | 'mapping'>;

const EMPTY_READING: RowsReading = { dateOrder: null, questions: [], rows: [], rowErrors: [] };

function separateErrors<Value extends object>(results: (Value | RowError)[]): [Value[], RowError[]] {
  return [
    results.filter((result): result is Value => !('cause' in result)),
    results.filter((result): result is RowError => 'cause' in result),
  ];
}

/** Some banks end every row, but not the header, with a separator. */
function getColumnCount({ header }: Table, lines: Line[]): number {
  const minCellCount = lines.reduce((count, line) => Math.min(count, line.cells.length), Infinity);
  const hasTrailingSeparators = lines.every(line => line.cells.at(-1) === '');
  return header && !hasTrailingSeparators ? header.length : minCellCount;
}

function readRows(table: Table, mapping: ColumnMapping, options: LedgerOptions): RowsReading {
  const extractedLines = extractLines(table, mapping);
  const { lines, rowErrors: layoutErrors, hasSections } = extractedLines;
  const dateOrder = chooseDateOrder(lines, mapping, options.dateOrder);
  const amounts = chooseAmountFormat(table, extractedLines, mapping, options);
  const lineFormat: LineFormat = {
    ...amounts.format,
    mapping,
    dateOrder: dateOrder.value ?? 'year-first',
    columnCount: getColumnCount(table, lines),
  };
  const [parsedLines, lineErrors] = separateErrors(lines.map(line => parseLine(line, lineFormat)));

  const isSigned = table.format === 'ofx' || isMapped(mapping.externalId);
  const source = isSigned ? 'signed' : detectSource(parsedLines, hasSections);
  const separated = separateSummaryRows(parsedLines, lines, lineFormat, source, options.possibleTotals);
  const accounts = selectAccounts(separated.transactionLines, source, options.accounts);
  const excludedRowNumbers = new Set(
    lines.filter(line => accounts.excludedAccounts.has(line.account)).map(line => line.rowNumber),
  );
  const isSelected = ({ rowNumber }: { rowNumber: number }): boolean => !excludedRowNumbers.has(rowNumber);
  const selectedLines = separated.transactionLines.filter(isSelected);

  const signContext: SignContext = {
    mapping,
    source,
    namesDebits: !isMapped(mapping.amount) || lineFormat.signSource !== 'amount',
    hasUnnamedDebits: isMapped(mapping.debit) && !isDebitHeader(table.header?.[mapping.debit] ?? ''),
    hasCardColumn: table.header?.some(isCardHeader) ?? false,
    hasLedgerDebits: hasLedgerDebits(table, mapping),
  };
  const signs = chooseSignConvention(selectedLines, signContext, options);
  const headerCurrency = findAmountCurrency({ rowNumber: 0, cells: table.header ?? [] }, mapping);
  const rowFormat: RowFormat = {
    mapping,
    reversedAccounts: signs.reversedAccounts,
    defaultAccount: options.accountName ?? '',
    defaultCurrency: headerCurrency ?? options.currency ?? null,
  };
  const [rows, fieldErrors] = separateErrors(selectedLines.map(line => buildLedgerRow(line, rowFormat)));
  const identified = assignExternalIds(rows, options.repeatedRows);

  return {
    dateOrder: dateOrder.value,
    questions: [
      dateOrder.question,
      ...amounts.questions,
      separated.question,
      accounts.question,
      ...signs.questions,
      identified.question,
    ].filter(question => question !== null),
    rows: identified.rows,
    rowErrors: [
      layoutErrors,
      lineErrors.filter(isSelected),
      separated.rowErrors.filter(isSelected),
      fieldErrors,
      identified.rowErrors,
    ]
      .flat()
      .sort((first, second) => first.rowNumber - second.rowNumber),
  };
}

/** Reads the transactions of a table that `loadTable` returned. */
export function readTable(table: Decision<Table>, options: LedgerOptions): LedgerReading {
  const columns = sampleColumns(table.value);
  const mapping = mapColumns(table.value, columns, options.columns);
  const reading = isMappingComplete(mapping.value)
    ? readRows(removeTextMarkers(table.value, mapping.value), mapping.value, options)
    : EMPTY_READING;
  return {
    ...reading,
    columns: columns.map(({ name, cells }) => ({
      name,
      exampleText: formatCells(cells.slice(0, 1)),
    })),
    mapping: mapping.value,
    questions: [table.question, mapping.question, ...reading.questions].filter(question => question !== null),
  };
}

/** Reads a CSV, XLSX or OFX file, or throws a DomainError that names why it is refused. */
export async function readLedger(bytes: Buffer, options: LedgerOptions = {}): Promise<LedgerReading> {
  return readTable(await loadTable(bytes, options.sheet), options);
}
