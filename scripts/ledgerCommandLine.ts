import path from 'node:path';
import { parseArgs } from 'node:util';
import { COLUMN_FIELDS, type ColumnMapping, type LedgerOptions } from '@footing/domain/ledger/reading';
import { ledgerOptionsSchema } from '@footing/domain/ledger/schemas';

interface Flag {
  name: string;
  valueSyntax: string;
  help: string;
  multiple?: boolean;
}

export const FLAGS: Record<keyof LedgerOptions, Flag> = {
  sheet: { name: 'sheet', valueSyntax: 'NAME', help: 'The sheet of the workbook to read.' },
  columns: {
    name: 'columns',
    valueSyntax: 'FIELD=NUMBER,...',
    help: 'The column of each field, counted from 1. FIELD=none leaves a field unread.',
  },
  dateOrder: {
    name: 'date-order',
    valueSyntax: 'month-first|day-first|year-first',
    help: 'The order of dates that have several readings.',
  },
  decimalSeparator: {
    name: 'decimal-separator',
    valueSyntax: '.|,',
    help: 'The decimal separator of amounts that have two readings.',
  },
  amountBasis: { name: 'amount-basis', valueSyntax: 'net|gross', help: 'net subtracts the fee column.' },
  minusSigns: {
    name: 'minus-signs',
    valueSyntax: 'ignore|reverse',
    help: 'Whether the signs in an entirely negative debit or credit column reverse its direction.',
  },
  possibleTotals: {
    name: 'possible-totals',
    valueSyntax: 'transaction|total',
    help: 'How to read the rows that have a label such as "Total" but match no sum. total leaves them out.',
  },
  accounts: {
    name: 'account',
    valueSyntax: 'NAME',
    help: 'A bank or card account to read. Repeat the option for each account.',
    multiple: true,
  },
  signConvention: {
    name: 'sign-convention',
    valueSyntax: 'standard|reversed|reversed-for-cards',
    help: 'A positive amount or a credit is an inflow with standard, and an outflow with reversed.',
  },
  cardAccounts: {
    name: 'card-account',
    valueSyntax: 'NAME',
    help: 'An account that reversed-for-cards reverses. Repeat the option for each account.',
    multiple: true,
  },
  repeatedRows: {
    name: 'repeated-rows',
    valueSyntax: 'keep|skip',
    help: "Whether to read a row that repeats another one, including the bank's id.",
  },
  accountName: { name: 'account-name', valueSyntax: 'NAME', help: 'The account of rows that name none.' },
  currency: { name: 'currency', valueSyntax: 'CODE', help: 'The currency of rows that name none.' },
};

export const USAGE = [
  'Usage: npm run --silent ledger:preview -- FILE [OPTION]...',
  'Prints as JSON how a CSV, XLSX, OFX, QFX or QBO file would be imported.',
  '',
  ...Object.values(FLAGS).map(flag => `  --${flag.name} ${flag.valueSyntax}\n      ${flag.help}`),
  '',
  `Fields: ${COLUMN_FIELDS.join(', ')}`,
].join('\n');

function parseColumns(text: string): ColumnMapping {
  const entries = text.split(',').map(assignment => {
    const [, name, column] = /^\s*(\w+)=([1-9]\d*|none)\s*$/.exec(assignment) ?? [];
    if (!COLUMN_FIELDS.some(field => field === name)) {
      throw new Error(
        `--columns has "${assignment}"; expected FIELD=NUMBER with one of: ${COLUMN_FIELDS.join(', ')}`,
      );
    }
    return [name, column === 'none' ? null : Number(column) - 1];
  });
  return Object.fromEntries(entries);
}

export function formatColumns(mapping: ColumnMapping): string {
  return Object.entries(mapping)
    .flatMap(([field, index]) => (index === null ? [] : `${field}=${index + 1}`))
    .join(',');
}

/** Returns null when the caller asks for help. */
export function parseCommandLine(): { filePath: string; options: LedgerOptions } | null {
  const flagTypes = Object.fromEntries(
    Object.values(FLAGS).map(({ name, multiple = false }) => [name, { type: 'string', multiple } as const]),
  );
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...flagTypes, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) {
    return null;
  }
  const [fileName] = positionals;
  if (!fileName || positionals.length > 1) {
    throw new Error(`Expected one FILE, received ${positionals.length}\n\n${USAGE}`);
  }
  const valuesByFlag: Record<string, unknown> = values;
  const input = Object.fromEntries(
    Object.entries(FLAGS).map(([option, flag]) => [option, valuesByFlag[flag.name]]),
  );
  const columns = typeof input.columns === 'string' ? parseColumns(input.columns) : undefined;
  return {
    // npm runs scripts in the project's root, and passes the caller's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', fileName),
    options: ledgerOptionsSchema.validateSync({ ...input, columns }),
  };
}
