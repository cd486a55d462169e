import { Parser } from 'htmlparser2';
import { DomainError } from '@footing/domain/errors';
import { requireLedgerRowCount } from '@footing/domain/ledger/limits';
import type { RowError } from '@footing/domain/ledger/reading';
import { buildRowError } from './cells';
import type { Row, Table } from './types';

const HEADER = ['Date', 'Name', 'Memo', 'Amount', 'Currency', 'Account', 'FITID', 'Status'];
const STATEMENT_PATTERN = /<(?:CC|INV)?STMTRS>/i;
const TRANSACTION_PATTERN = /(?=<(?:STMTTRNP?|INVTRAN)>)/i;
const TRANSACTION_END_PATTERN = /<\/(?:STMTTRNP?|INVTRAN|BANKTRANLISTP?)>/i;
const MAX_AGGREGATE_LENGTH = 16 * 1024;

type Elements = Map<string, string>;

/** Returns the first text of each element. SGML omits end tags, so text belongs to the last start tag. */
function readElements(markup: string): Elements {
  const elements: Elements = new Map();
  let openTag: string | null = null;
  const parser = new Parser(
    {
      onopentagname: name => {
        const tag = name.toUpperCase();
        openTag = elements.has(tag) ? null : tag;
        elements.set(tag, elements.get(tag) ?? '');
      },
      ontext: text => {
        if (openTag) {
          elements.set(openTag, `${elements.get(openTag)}${text}`);
        }
      },
      onclosetag: () => {
        openTag = null;
      },
    },
    { xmlMode: true },
  );
  parser.end(markup.slice(0, MAX_AGGREGATE_LENGTH));
  return elements;
}

function getValue(elements: Elements, ...tags: string[]): string {
  return tags.map(tag => elements.get(tag)?.trim()).find(Boolean) ?? '';
}

/** Returns a name such as `Checking 3456`. Every member sees it, so it omits the full number. */
function getAccountName(statement: Elements): string {
  const accountId = getValue(statement, 'ACCTID');
  if (!accountId) {
    return '';
  }
  const type = statement.has('CCACCTFROM') ? 'card' : getValue(statement, 'ACCTTYPE') || 'account';
  const lastDigits = (accountId.replace(/\D/g, '') || accountId).slice(-4);
  return `${type.charAt(0).toUpperCase()}${type.slice(1).toLowerCase()} ${lastDigits}`;
}

function buildCells(transaction: Elements, account: string, defaultCurrency: string): string[] {
  const name = getValue(transaction, 'NAME', 'EXTDNAME');
  // Within ORIGCURRENCY, CURSYM names the currency that the amount was converted from.
  const ownCurrency = transaction.has('ORIGCURRENCY') ? '' : getValue(transaction, 'CURSYM');
  return [
    getValue(transaction, 'DTUSER', 'DTPOSTED', 'DTTRAN'),
    // Some banks fill an absent name with zeros.
    /^0+$/.test(name) ? '' : name,
    getValue(transaction, 'MEMO'),
    getValue(transaction, 'TRNAMT'),
    ownCurrency || defaultCurrency,
    account,
    getValue(transaction, 'FITID'),
    transaction.has('STMTTRNP') ? 'Pending' : '',
  ];
}

export function isOfxText(text: string): boolean {
  return /^\s*(OFXHEADER|DATA:|<)/i.test(text) && /<OFX[\s>]/i.test(text);
}

/** Reads OFX 1 (SGML) and OFX 2 (XML). QFX and QBO files are OFX with a few more elements. */
export function readOfxTable(text: string): Table | null {
  const rows: Row[] = [];
  const rowErrors: RowError[] = [];
  for (const statementMarkup of text.split(STATEMENT_PATTERN)) {
    const [headerMarkup = '', ...transactionMarkups] = statementMarkup.split(TRANSACTION_PATTERN);
    requireLedgerRowCount(rows.length + rowErrors.length + transactionMarkups.length);
    const lastMarkup = transactionMarkups.at(-1);
    if (lastMarkup === undefined) {
      continue;
    }
    if (!/<\/(\w+TRANLISTP?|OFX)>/i.test(lastMarkup)) {
      throw new DomainError(
        'ledger-unreadable',
        'The OFX file is truncated: its transaction list has no end',
      );
    }
    const statement = readElements(headerMarkup);
    const account = getAccountName(statement);
    for (const markup of transactionMarkups) {
      const transaction = readElements(markup.split(TRANSACTION_END_PATTERN, 1)[0] ?? '');
      const rowNumber = rows.length + rowErrors.length + 1;
      if (transaction.has('INVTRAN')) {
        const tradeDate = getValue(transaction, 'DTTRADE').slice(0, 'YYYYMMDD'.length);
        rowErrors.push(
          buildRowError({ rowNumber }, 'investmentRow', tradeDate, getValue(transaction, 'MEMO')),
        );
      } else {
        rows.push({ rowNumber, cells: buildCells(transaction, account, getValue(statement, 'CURDEF')) });
      }
    }
  }
  return rows.length > 0 ? { format: 'ofx', header: HEADER, rows, rowErrors } : null;
}
