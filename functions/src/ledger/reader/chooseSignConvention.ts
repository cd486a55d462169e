import type {
  ColumnMapping,
  LedgerOptions,
  LedgerQuestion,
  SignConvention,
} from '@footing/domain/ledger/reading';
import { buildExample, getCell, isMapped } from './cells';
import { parseAmountCell } from './parseAmountCell';
import { listAccountChoices } from './selectAccounts';
import type { FileSource, ParsedLine } from './types';
import { getPayeeDirection, getTypeDirection, isCardAccount, isCardPayment } from './vocabulary';

const SAMPLE_LINE_COUNT = 1000;

export interface SignContext {
  mapping: ColumnMapping;
  source: FileSource;
  /** Whether the file says debit or credit, in columns or words, instead of signing its amounts. */
  namesDebits: boolean;
  /** Whether a column is read as debits although no header says so. */
  hasUnnamedDebits: boolean;
  /** Whether a header names a card or its holder. */
  hasCardColumn: boolean;
  /** Whether the file's words suggest that its debits are those of a ledger. */
  hasLedgerDebits: boolean;
}

interface Inference {
  convention: SignConvention;
  isCertain: boolean;
}

/** Positive when the balance follows the amounts and negative when it opposes them, in either row order. */
function scoreBalances(lines: ParsedLine[], mapping: ColumnMapping): number {
  const entries = lines.flatMap(line => {
    const balance = parseAmountCell(getCell(line, mapping.balance));
    return balance.isValid ? { amountCents: line.amountCents, balanceCents: balance.amountCents } : [];
  });
  let score = 0;
  entries.forEach((entry, index) => {
    const previousEntry = entries[index - 1];
    if (previousEntry) {
      const changeCents = entry.balanceCents - previousEntry.balanceCents;
      const expectedChanges = [entry.amountCents, -previousEntry.amountCents];
      score += Number(expectedChanges.includes(changeCents)) - Number(expectedChanges.includes(-changeCents));
    }
  });
  return score;
}

/** Positive when words such as "refund" and "fee" agree with the signs of their amounts. */
function scoreWords(lines: ParsedLine[], mapping: ColumnMapping): number {
  return lines.reduce((score, line) => {
    const direction =
      getTypeDirection(getCell(line, mapping.direction)) || getPayeeDirection(getCell(line, mapping.payee));
    return score + direction * Math.sign(line.amountCents);
  }, 0);
}

/** A bank calls an outflow a debit. The company's own ledger calls an inflow a debit. */
function inferDebitConvention(
  lines: ParsedLine[],
  { mapping, source, hasLedgerDebits, hasUnnamedDebits }: SignContext,
): Inference {
  const doDebitsRaiseBalance = scoreBalances(lines, mapping) < 0;
  if ((source === 'statement' && !hasLedgerDebits) || source === 'signed') {
    // Debits also raise the amount owed on a card, so the balance alone does not prove a ledger.
    return { convention: 'standard', isCertain: !doDebitsRaiseBalance && !hasUnnamedDebits };
  }
  const isLedgerProven = source === 'doubleEntry' || doDebitsRaiseBalance;
  return { convention: 'reversed', isCertain: isLedgerProven && !hasUnnamedDebits };
}

/** A ledger report's amount is the change of the account's balance, and a card's balance is a debt. */
function inferReportConvention(accounts: string[]): Inference {
  if (!accounts.some(isCardAccount)) {
    return { convention: 'standard', isCertain: false };
  }
  return { convention: accounts.every(isCardAccount) ? 'reversed' : 'reversed-for-cards', isCertain: false };
}

/** Some card issuers write charges as positive amounts, so a file that is not mostly negative needs evidence. */
function inferStatementConvention(lines: ParsedLine[], { mapping, hasCardColumn }: SignContext): Inference {
  const signTotal = lines.reduce((total, line) => total + Math.sign(line.amountCents), 0);
  const wordScore = scoreWords(lines, mapping);
  const hasNegativeCardPayment = lines.some(
    line =>
      line.amountCents < 0 &&
      [mapping.payee, mapping.category].some(index => isCardPayment(getCell(line, index))),
  );
  if (hasNegativeCardPayment || scoreBalances(lines, mapping) < 0 || (wordScore < 0 && signTotal >= 0)) {
    return { convention: 'reversed', isCertain: false };
  }
  const isFromProcessor = isMapped(mapping.fee);
  if (isFromProcessor) {
    return { convention: 'standard', isCertain: true };
  }
  // A charge can be named "Hotel deposit", so a few words do not outweigh many positive amounts.
  const isStandardLikely = signTotal < 0 || wordScore > signTotal / 2;
  if (!hasCardColumn) {
    return { convention: 'standard', isCertain: isStandardLikely };
  }
  // Refunds and payments can outnumber a card's charges, though hardly by three to one.
  return {
    convention: isStandardLikely ? 'standard' : 'reversed',
    isCertain: signTotal <= -lines.length / 2,
  };
}

function inferConvention(lines: ParsedLine[], accounts: string[], context: SignContext): Inference {
  if (context.namesDebits) {
    return inferDebitConvention(lines, context);
  }
  switch (context.source) {
    case 'signed':
    case 'doubleEntry':
      return { convention: 'standard', isCertain: true };
    case 'ledgerReport':
      return inferReportConvention(accounts);
    case 'statement':
      return inferStatementConvention(lines, context);
  }
}

/** Returns the accounts in which a positive amount or a credit is an outflow. */
export function chooseSignConvention(
  lines: ParsedLine[],
  context: SignContext,
  options: LedgerOptions,
): { reversedAccounts: Set<string>; questions: LedgerQuestion[] } {
  const exampleLine = lines.find(line => line.amountCents !== 0);
  if (!exampleLine) {
    return { reversedAccounts: new Set(), questions: [] };
  }
  const accountChoices = listAccountChoices(lines);
  const accounts = accountChoices.map(choice => choice.value);
  const inference = inferConvention(lines.slice(0, SAMPLE_LINE_COUNT), accounts, context);
  const convention = options.signConvention ?? inference.convention;
  const { payee, amount, debit, credit } = context.mapping;
  const signQuestion: LedgerQuestion = {
    kind: 'signConvention',
    isOpen: !options.signConvention && !inference.isCertain,
    choices: [
      { value: 'standard', amountCents: exampleLine.amountCents },
      { value: 'reversed', amountCents: -exampleLine.amountCents },
      ...(accounts.length > 1 || convention === 'reversed-for-cards'
        ? [{ value: 'reversed-for-cards' }]
        : []),
    ],
    selectedValues: [convention],
    example: buildExample(exampleLine, [
      getCell(exampleLine, payee) || exampleLine.account,
      ...[amount, debit, credit].map(columnIndex => getCell(exampleLine, columnIndex)),
    ]),
  };
  if (convention !== 'reversed-for-cards') {
    return {
      reversedAccounts: new Set(convention === 'reversed' ? accounts : []),
      questions: [signQuestion],
    };
  }
  const cardAccounts = accounts.filter(
    account => options.cardAccounts?.includes(account) ?? isCardAccount(account),
  );
  const cardQuestion: LedgerQuestion = {
    kind: 'cardAccountSelection',
    isOpen: !options.cardAccounts,
    choices: accountChoices,
    selectedValues: cardAccounts,
    example: null,
  };
  return { reversedAccounts: new Set(cardAccounts), questions: [signQuestion, cardQuestion] };
}
