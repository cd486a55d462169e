import type { ColumnMapping, LedgerOptions, LedgerQuestion } from '@footing/domain/ledger/reading';
import { inferDecimalSeparator, type DecimalSeparator } from '@footing/domain/money';
import { buildExample, getCell, hasDigit, isMajority, isMapped, toKeywords, type ColumnIndex } from './cells';
import type { ExtractedLines } from './extractLines';
import { getAmountMarker, parseAmountCell } from './parseAmountCell';
import type { Cell, Decision, Line, Table } from './types';
import { getTypeDirection, isDebitOrCredit } from './vocabulary';

/** The conventions that the amount columns follow throughout the file. */
export interface AmountFormat {
  decimalSeparator: DecimalSeparator;
  isInCents: boolean;
  /** Where an amount's sign comes from: itself, the direction column, or the absence of a `CR` marker. */
  signSource: 'amount' | 'direction' | 'creditMarker';
  /** A row's amount is the sum of these columns, each multiplied by its factor. */
  factors: Record<'amount' | 'debit' | 'credit' | 'fee', number>;
}

/** Returns 0 for a cell that is empty or unreadable. */
type CentsReader = (line: Line, columnIndex: ColumnIndex) => number;

function hasTwoReadings(cell: Cell): boolean {
  const result = typeof cell === 'string' && /[.,]\d{3}\D*$/.test(cell) && parseAmountCell(cell);
  return result && !result.isValid && result.cause === 'ambiguousSeparator';
}

function chooseDecimalSeparator(
  lines: Line[],
  { amount, debit, credit, fee, balance }: ColumnMapping,
  option: DecimalSeparator | undefined,
): Decision<DecimalSeparator> {
  const getAmountCells = (line: Line): Cell[] =>
    [amount, debit, credit, fee].map(index => getCell(line, index));
  const exampleLine = lines.find(line => getAmountCells(line).some(hasTwoReadings));
  if (!exampleLine) {
    return { value: '.', question: null };
  }
  const provenSeparators = new Set(
    lines
      .flatMap(line => [...getAmountCells(line), getCell(line, balance)])
      .flatMap(cell => (typeof cell === 'string' && cell !== '' && inferDecimalSeparator(cell)) || []),
  );
  const [provenSeparator] = provenSeparators;
  if (provenSeparator && provenSeparators.size === 1) {
    return { value: provenSeparator, question: null };
  }
  const exampleText = String(getAmountCells(exampleLine).find(hasTwoReadings));
  const separator = option ?? (exampleText.includes(',') ? '.' : ',');
  return {
    value: separator,
    question: {
      kind: 'decimalSeparator',
      isOpen: !option,
      choices: (['.', ','] as const).map(value => {
        const result = parseAmountCell(exampleText, value);
        return result.isValid ? { value, amountCents: result.amountCents } : { value };
      }),
      selectedValues: [separator],
      example: buildExample(exampleLine, [exampleText]),
    },
  };
}

/** Some card issuers write `CR` in a column of its own, and leave that column empty for a charge. */
function hasOnlyCreditMarkers(lines: Line[], columnIndex: ColumnIndex): boolean {
  const cells = lines.map(line => getCell(line, columnIndex)).filter(cell => cell !== '');
  return cells.length > 0 && cells.every(cell => getAmountMarker(cell) === 'cr');
}

function findSignSource(
  { lines, hasSections }: ExtractedLines,
  mapping: ColumnMapping,
  readCents: CentsReader,
): AmountFormat['signSource'] {
  if (!isMapped(mapping.amount)) {
    return 'amount';
  }
  const isUnsigned = (line: Line): boolean => readCents(line, mapping.amount) >= 0;
  // A ledger report signs its amounts. Its type column, such as "Expense", describes both sides alike.
  const hasDirections =
    isMapped(mapping.direction) &&
    (!hasSections || isMajority(lines, line => isDebitOrCredit(getCell(line, mapping.direction))));
  if (!hasDirections) {
    const hasCreditMarker = lines.some(line => getAmountMarker(getCell(line, mapping.amount)) === 'cr');
    return hasCreditMarker && lines.every(isUnsigned) ? 'creditMarker' : 'amount';
  }
  if (hasOnlyCreditMarkers(lines, mapping.direction) && lines.every(isUnsigned)) {
    return 'creditMarker';
  }
  // An occasional negative amount among unsigned debits and credits is a reversal.
  const areBothDirectionsUnsigned = [-1, 1].every(direction =>
    isMajority(
      lines.filter(line => getTypeDirection(getCell(line, mapping.direction)) === direction),
      isUnsigned,
    ),
  );
  return areBothDirectionsUnsigned || lines.every(isUnsigned) ? 'direction' : 'amount';
}

/** Processors write fees as positive or as negative numbers. The majority shows which. */
function chooseFeeFactor(
  lines: Line[],
  { amount, fee }: ColumnMapping,
  readCents: CentsReader,
  option: LedgerOptions['amountBasis'],
): Decision<number> {
  const linesWithFee = lines.filter(line => readCents(line, fee) !== 0);
  const [exampleLine] = linesWithFee;
  if (!exampleLine) {
    // The readable fees are all zero. Reading the column still reports a row whose fee is unreadable.
    const hasFees = option !== 'gross' && lines.some(line => hasDigit(getCell(line, fee)));
    return { value: hasFees ? -1 : 0, question: null };
  }
  const netFactor = isMajority(linesWithFee, line => readCents(line, fee) < 0) ? 1 : -1;
  const grossCents = readCents(exampleLine, amount);
  return {
    value: option === 'gross' ? 0 : netFactor,
    question: {
      kind: 'grossOrNet',
      isOpen: !option,
      choices: [
        { value: 'net', amountCents: grossCents + netFactor * readCents(exampleLine, fee) },
        { value: 'gross', amountCents: grossCents },
      ],
      selectedValues: [option ?? 'net'],
      example: buildExample(exampleLine, [getCell(exampleLine, amount), getCell(exampleLine, fee)]),
    },
  };
}

/** A negative debit is an inflow, but some banks write every debit, or every credit, with a minus sign. */
function chooseDebitCreditFactors(
  lines: Line[],
  mapping: ColumnMapping,
  readCents: CentsReader,
  option: LedgerOptions['minusSigns'],
): Decision<{ debit: number; credit: number }> {
  const findLinesOfNegativeColumn = (columnIndex: ColumnIndex): Line[] =>
    lines.some(line => readCents(line, columnIndex) > 0)
      ? []
      : lines.filter(line => readCents(line, columnIndex) < 0);
  const debitLines = findLinesOfNegativeColumn(mapping.debit);
  const creditLines = findLinesOfNegativeColumn(mapping.credit);
  const exampleLine = debitLines[0] ?? creditLines[0];
  if (!exampleLine) {
    return { value: { debit: -1, credit: 1 }, question: null };
  }
  const isSingleRefund = debitLines.length === 1 && creditLines.length === 0;
  const minusSigns = option ?? (isSingleRefund ? 'reverse' : 'ignore');
  const reversedCents = readCents(exampleLine, mapping.credit) - readCents(exampleLine, mapping.debit);
  return {
    value: {
      debit: minusSigns === 'ignore' && debitLines.length > 0 ? 1 : -1,
      credit: minusSigns === 'ignore' && creditLines.length > 0 ? -1 : 1,
    },
    question: {
      kind: 'negativeColumn',
      isOpen: !option,
      choices: [
        { value: 'ignore', amountCents: -reversedCents },
        { value: 'reverse', amountCents: reversedCents },
      ],
      selectedValues: [minusSigns],
      example: buildExample(exampleLine),
    },
  };
}

export function chooseAmountFormat(
  table: Table,
  extractedLines: ExtractedLines,
  mapping: ColumnMapping,
  options: LedgerOptions,
): { format: AmountFormat; questions: (LedgerQuestion | null)[] } {
  const { lines } = extractedLines;
  const separator = chooseDecimalSeparator(lines, mapping, options.decimalSeparator);
  const readCents: CentsReader = (line, columnIndex) => {
    const cell = getCell(line, columnIndex);
    const result = cell !== '' && parseAmountCell(cell, separator.value);
    return result && result.isValid ? result.amountCents : 0;
  };
  const feeFactor = chooseFeeFactor(lines, mapping, readCents, options.amountBasis);
  const debitCreditFactors = chooseDebitCreditFactors(lines, mapping, readCents, options.minusSigns);
  const amountHeader = (isMapped(mapping.amount) && table.header?.[mapping.amount]) || '';
  return {
    format: {
      decimalSeparator: separator.value,
      isInCents: toKeywords(amountHeader).endsWith('cents'),
      signSource: findSignSource(extractedLines, mapping, readCents),
      factors: { amount: 1, fee: feeFactor.value, ...debitCreditFactors.value },
    },
    questions: [separator.question, feeFactor.question, debitCreditFactors.question],
  };
}
