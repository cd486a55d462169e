import { toKeywords } from './cells';
import type { Cell } from './types';

// Every pattern applies to the output of toKeywords.
const OUTFLOW_TYPE_PATTERN =
  /^(d|dr|db|dbit|s|soll|af|out|check|cheque)$|\b(debit|debito|withdrawal|outflow|outgoing|expense|purchase|fee|cargo|addebito|ausgang|ausgabe|debet|uscita|gasto|saida|depense)\b/;
const INFLOW_TYPE_PATTERN =
  /^(c|cr|crdt|h|haben|bij|in)$|\b(credit(?! card)|credito|deposit|inflow|incoming|income|refund|rebate|abono|accredito|eingang|einnahme|kredit|entrata|ingreso|entrada|recette)\b/;
const REVERSAL_TYPE_PATTERN = /\b(return|revers)/;
const LEDGER_ENTRY_TYPE_PATTERN =
  /^((spend|receive) money|(payable|receivable) payment|(manual|general) journal)$/;
const OUTFLOW_PAYEE_PATTERN = /\b(fee|purchase|withdrawal|subscription|(transfer|payment) to)\b/;
const INFLOW_PAYEE_PATTERN =
  /\b(deposit|payout|refund|salary|invoice|dividend|cashback|(transfer|payment) from|gutschrift|gehalt)\b/;
const CARD_PAYMENT_PATTERN = /\bpayment\b.*\b(thank you|received)\b|^payments and credits$/;

const BOOKED_PATTERN = /^(posted|cleared|completed?|settled|booked|(umsatz )?gebucht)$/;
const PENDING_PATTERN =
  /^(pending|processing|authori[sz]|on hold|hold\b|scheduled|uncaptured|(umsatz )?vorgemerkt|en attente|pendiente|pendente|autorizzat)/;
const FAILED_PATTERN =
  /^(failed|declined|denied|rejected|cancel|void|reverted|expired|blocked|storniert|abgelehnt|annul|refus|rechazad)/;

const BALANCE_LABEL_PATTERN =
  /^((opening|beginning|starting|closing|ending|previous|available|current|final|daily|statement|ledger|end of day) ((ledger|available|book) )?balance( for .*)?|balance(?=$| as )|balance (forward|[bc] ?(f|d|fwd))|(balance )?(brought|carried) forward|(anfangs|end)saldo|(alter |neuer )?kontostand|saldo( inicial| iniziale| finale?| anterior| do dia)?|s a l d o|(ancien|nouveau) solde|solde (initial|final))( (as of|as at|on|at|am|vom|au|al) .*|[ \d]*)$/;
const TOTAL_LABEL_PATTERN =
  /^(?:(?:grand |sub ?)?totals?|totale|totaal|totaux|sum|summe|summa|gesamt(?:summe|betrag)?|balance|saldo|solde|net (?:movement|change))(?: (?:for )?(.*))?$/;
const UNAMBIGUOUS_TOTAL_LABEL_PATTERN =
  /^((grand|sub|daily|monthly|statement|transactions) ?totals?|totals|totals? (for .*|amount|debits|credits|deposits|withdrawals|charges|payments|purchases))$/;

const CARD_ACCOUNT_PATTERN =
  /\b(card|visa|mastercard|amex|american express|discover|kreditkarte|carte|tarjeta)\b/;
const BANK_ACCOUNT_PATTERN =
  /\b(bank|checking|chequing|cheque|savings|cash|current account|money market|paypal|girokonto|kasse|banque|caisse|bancos?|caja)\b/;
const NOMINAL_ACCOUNT_PATTERN =
  /\b(income|revenue|sales|expenses?|fees?|charges|interest|receivable|payable|equity|cost of|depreciation|discounts?|rewards)\b/;

/** -1 for an outflow, 1 for an inflow, 0 when unknown. */
export type Direction = -1 | 0 | 1;

function matchDirection(keywords: string, inflowPattern: RegExp, outflowPattern: RegExp): Direction {
  // Inflow words take precedence: a "fee refund" is an inflow.
  if (inflowPattern.test(keywords)) {
    return 1;
  }
  return outflowPattern.test(keywords) ? -1 : 0;
}

export function getTypeDirection(transactionType: Cell): Direction {
  const keywords = toKeywords(transactionType);
  // An "incoming wire fee" is a fee, whatever it is charged for.
  if (keywords.endsWith(' fee') && !/\b(refund|rebate|revers)/.test(keywords)) {
    return -1;
  }
  // A "purchase return" names the original transaction, whereas a "return credit" names its own direction.
  if (REVERSAL_TYPE_PATTERN.test(keywords) && !/\b(return|reversal) (debit|credit)$/.test(keywords)) {
    return 0;
  }
  return matchDirection(keywords, INFLOW_TYPE_PATTERN, OUTFLOW_TYPE_PATTERN);
}

export function isReversalType(transactionType: Cell): boolean {
  return REVERSAL_TYPE_PATTERN.test(toKeywords(transactionType));
}

export function isLedgerEntryType(cell: Cell): boolean {
  return LEDGER_ENTRY_TYPE_PATTERN.test(toKeywords(cell));
}

export function isDebitOrCredit(transactionType: Cell): boolean {
  return /^(debito?|credito?|dr?|cr?|s|h|soll|haben)$/.test(toKeywords(transactionType));
}

export function getPayeeDirection(payee: Cell): Direction {
  return matchDirection(toKeywords(payee), INFLOW_PAYEE_PATTERN, OUTFLOW_PAYEE_PATTERN);
}

export function isCardPayment(payeeOrCategory: Cell): boolean {
  return CARD_PAYMENT_PATTERN.test(toKeywords(payeeOrCategory));
}

/** PayPal's type for a row that leaves the balance as it is, such as an authorization before its payment. */
export function isMemoType(transactionType: Cell): boolean {
  return /^memo$/i.test(String(transactionType));
}

/** Venmo's type for a requested payment. "From" made the request, so it is the party that is paid. */
export function isPaymentRequest(transactionType: Cell): boolean {
  return transactionType === 'Charge';
}

export function isBookedStatus(status: Cell): boolean {
  return BOOKED_PATTERN.test(toKeywords(status));
}

export function getStatusCause(status: string): 'pending' | 'failed' | null {
  const keywords = toKeywords(status);
  if (PENDING_PATTERN.test(keywords)) {
    return 'pending';
  }
  return FAILED_PATTERN.test(keywords) ? 'failed' : null;
}

export function isBalanceLabel(cell: Cell): boolean {
  return BALANCE_LABEL_PATTERN.test(toKeywords(cell));
}

/** Returns `checking` for `Total for Checking`, an empty string for `Total`, and null for other text. */
export function getTotalSubject(cell: Cell): string | null {
  const match = TOTAL_LABEL_PATTERN.exec(toKeywords(cell));
  return match ? (match[1] ?? '') : null;
}

/** Whether no payee has this label, unlike `Total` and `Total Wine`. */
export function isUnambiguousTotalLabel(cell: Cell): boolean {
  return UNAMBIGUOUS_TOTAL_LABEL_PATTERN.test(toKeywords(cell));
}

/** An income, expense or other account that only a ledger has. */
export function isNominalAccount(account: string): boolean {
  return NOMINAL_ACCOUNT_PATTERN.test(toKeywords(account));
}

export function isCardAccount(account: string): boolean {
  return CARD_ACCOUNT_PATTERN.test(toKeywords(account)) && !isNominalAccount(account);
}

export function isBankOrCardAccount(account: string): boolean {
  const keywords = toKeywords(account);
  // "Interest Checking" is a bank account, and "Bank Interest" is not.
  const endsWithBankWord = BANK_ACCOUNT_PATTERN.test(keywords.split(' ').at(-1) ?? '');
  return (
    endsWithBankWord ||
    isCardAccount(account) ||
    (BANK_ACCOUNT_PATTERN.test(keywords) && !isNominalAccount(account))
  );
}
