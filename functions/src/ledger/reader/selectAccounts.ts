import type { LedgerQuestion, QuestionChoice } from '@footing/domain/ledger/reading';
import { buildExample } from './cells';
import type { FileSource, ParsedLine } from './types';
import { isBankOrCardAccount, isNominalAccount } from './vocabulary';

/** Returns one choice for each account, in the file's order. */
export function listAccountChoices(lines: ParsedLine[]): QuestionChoice[] {
  const rowCounts = new Map<string, number>();
  for (const { account } of lines) {
    rowCounts.set(account, (rowCounts.get(account) ?? 0) + 1);
  }
  return [...rowCounts].map(([value, rowCount]) => ({ value, rowCount }));
}

export function detectSource(lines: ParsedLine[], hasSections: boolean): FileSource {
  const accounts = listAccountChoices(lines).map(choice => choice.value);
  const otherAccounts = accounts.length > 1 ? accounts.filter(account => !isBankOrCardAccount(account)) : [];
  const totalCents = lines.reduce((total, line) => total + line.amountCents, 0);
  if (otherAccounts.length > 0 && totalCents === 0) {
    return 'doubleEntry';
  }
  return hasSections || otherAccounts.some(isNominalAccount) ? 'ledgerReport' : 'statement';
}

/** Of a ledger, only the lines of bank and card accounts are transactions. A bank's file is read in full. */
export function selectAccounts(
  lines: ParsedLine[],
  source: FileSource,
  option: string[] | undefined,
): { excludedAccounts: Set<string>; question: LedgerQuestion | null } {
  const choices = listAccountChoices(lines);
  const accounts = choices.map(choice => choice.value);
  if (accounts.length < 2) {
    return { excludedAccounts: new Set(), question: null };
  }
  const isLedger = source === 'doubleEntry' || source === 'ledgerReport';
  const bankAccounts = isLedger ? accounts.filter(isBankOrCardAccount) : [];
  const suggestedAccounts = bankAccounts.length > 0 ? bankAccounts : accounts;
  const chosenAccounts = accounts.filter(account => option?.includes(account));
  const isAnswered = chosenAccounts.length > 0;
  const selectedAccounts = new Set(isAnswered ? chosenAccounts : suggestedAccounts);
  const exampleLine = lines.find(line => selectedAccounts.has(line.account));
  return {
    excludedAccounts: new Set(accounts.filter(account => !selectedAccounts.has(account))),
    question: {
      kind: 'accountSelection',
      isOpen: !isAnswered && (isLedger || option !== undefined),
      choices,
      selectedValues: [...selectedAccounts],
      example: exampleLine ? buildExample(exampleLine) : null,
    },
  };
}
