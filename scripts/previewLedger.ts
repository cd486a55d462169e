import { readFile, stat } from 'node:fs/promises';
import { requireLedgerFileSize } from '@footing/domain/ledger/limits';
import {
  OPTION_BY_QUESTION_KIND,
  type LedgerOptions,
  type LedgerQuestion,
} from '@footing/domain/ledger/reading';
import { computeTotals } from '../functions/src/ledger/reader/computeTotals';
import { readLedger, type LedgerReading } from '../functions/src/ledger/reader/readLedger';
import { FLAGS, formatColumns, parseCommandLine, USAGE } from './ledgerCommandLine';

function requireKnownAccounts({ accounts = [] }: LedgerOptions, { rows, questions }: LedgerReading): void {
  const choices = questions.find(question => question.kind === 'accountSelection')?.choices;
  const knownAccounts = new Set(choices?.map(choice => choice.value) ?? rows.map(row => row.account));
  const unknownAccount = accounts.find(account => !knownAccounts.has(account));
  if (unknownAccount !== undefined) {
    throw new Error(`--account "${unknownAccount}" is not one of: ${[...knownAccounts].join(', ')}`);
  }
}

function describeAmbiguity(question: LedgerQuestion, reading: LedgerReading): object {
  const { kind, choices, selectedValues, example } = question;
  const flag = FLAGS[OPTION_BY_QUESTION_KIND[kind]];
  const description = { kind, option: `--${flag.name}`, help: flag.help, example };
  if (flag !== FLAGS.columns) {
    return { ...description, values: choices.map(choice => choice.value), assumedValues: selectedValues };
  }
  const values = [formatColumns(reading.mapping)];
  const columns = reading.columns.map((column, index) => ({ number: index + 1, ...column }));
  return { ...description, values, assumedValues: values, columns };
}

async function main(): Promise<void> {
  const command = parseCommandLine();
  if (!command) {
    console.log(USAGE);
    return;
  }
  requireLedgerFileSize((await stat(command.filePath)).size);
  const reading = await readLedger(await readFile(command.filePath), command.options);
  requireKnownAccounts(command.options, reading);
  const output = {
    ...computeTotals(reading.rows),
    ambiguities: reading.questions
      .filter(question => question.isOpen)
      .map(question => describeAmbiguity(question, reading)),
    rowErrors: reading.rowErrors,
    transactions: reading.rows,
  };
  console.log(JSON.stringify(output, null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
