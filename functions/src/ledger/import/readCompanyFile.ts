import type { LedgerFileRequest } from '@footing/domain/ledger/contracts';
import type { LedgerOptions, LedgerQuestion, QuestionKind } from '@footing/domain/ledger/reading';
import { readTable, type LedgerReading } from '../reader/readLedger';
import {
  getRememberedOptions,
  listSelectableAccounts,
  readRememberedMapping,
  type RememberedMapping,
} from './rememberedMappings';

const LAYOUT_QUESTION_KINDS: QuestionKind[] = ['sheet', 'noHeader', 'columnMapping'];

export interface CompanyFile {
  reading: LedgerReading;
  options: LedgerOptions;
  rememberedMapping: RememberedMapping;
}

/** The account is part of each id, so rows without one would merge with another account's identical rows. */
function buildAccountNameQuestion(
  { optionSets }: RememberedMapping,
  answer: string | undefined,
): LedgerQuestion {
  return {
    kind: 'accountName',
    isOpen: !answer,
    choices: optionSets.flatMap(({ accountName }) => (accountName ? { value: accountName } : [])),
    selectedValues: answer ? [answer] : [],
    example: null,
  };
}

/** Reads the file with the request's options and, where it has none, the remembered ones. */
export async function readCompanyFile(request: LedgerFileRequest): Promise<CompanyFile> {
  // Loading the parsers here keeps them out of every other function's cold start.
  const { loadTable } = await import('../reader/loadTable');
  const table = await loadTable(Buffer.from(request.fileBase64, 'base64'), request.options.sheet);
  const rememberedMapping = await readRememberedMapping(request.companyId, table.value);
  const options = {
    ...getRememberedOptions(rememberedMapping, request.options.accountName),
    ...request.options,
  };
  const reading = readTable(table, options);

  // A remembered selection would leave out a new bank account unnoticed.
  const isSelectionOutdated =
    options.accounts !== request.options.accounts &&
    listSelectableAccounts(reading).some(account => !rememberedMapping.knownAccounts.includes(account));
  const questions = reading.questions.map(question =>
    question.kind === 'accountSelection' && isSelectionOutdated ? { ...question, isOpen: true } : question,
  );
  if (reading.rows.some(row => row.account === (options.accountName ?? ''))) {
    // It follows the questions about the layout and precedes the rest, which the account's answers can settle.
    const index = questions.filter(question => LAYOUT_QUESTION_KINDS.includes(question.kind)).length;
    questions.splice(index, 0, buildAccountNameQuestion(rememberedMapping, options.accountName));
  }
  return { reading: { ...reading, questions }, options, rememberedMapping };
}
