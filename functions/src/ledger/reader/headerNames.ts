import { COLUMN_FIELDS, type ColumnField } from '@footing/domain/ledger/reading';
import { isCurrencyCode } from '@footing/domain/currencies';
import { toKeywords } from './cells';
import type { Cell, Row } from './types';

const POSTED_DATE_NAMES = `posting date, posted date, post date, date posted, posted, booking date,
  completed date, effective date, clearing date, settlement date, processed date, value date, wertstellung,
  date completed, clearing time, valuta datum, date de valeur, date valeur, date val, fecha valor, data valuta`;

const NARRATIVE_NAMES = `description, transaction description, memo description, bank description, narrative,
  narration, particulars, transaction details, details, verwendungszweck, beschreibung, libelle,
  libelle operation, concepto, descripcion, descricao, historico, descrizione, causale, omschrijving,
  beskrivning, tekst, text, opis, tytul, kozlemeny, description 1, description 2, lancamento, detalhes, memo,
  booking text, omschrijving 1`;

const COUNTERPARTY_NAMES = 'counterparty name, counterparty s name, naam tegenpartij';

/** The headers that denote each field, most specific first, without accents or punctuation. */
const HEADER_NAMES: Record<ColumnField, string> = {
  date: `transaction date, trans date, txn date, tran date, date of transaction, purchase date, date,
    journal date, entry date, activity date, payment date, started date, date time, created, created at,
    created date, timestamp, buchungstag, buchungsdatum, buchung, date operation, date d operation,
    date de l operation, date comptable, fecha operacion, fecha de operacion, fecha, data operazione,
    data contabile, data operacji, data transakcji, data, transactiedatum, boekdatum, transaktionsdatum,
    bokforingsdag, konyveles datuma, datum, dato, date started, date op, transaction time,
    run date, trade date, ${POSTED_DATE_NAMES}`,
  postedDate: POSTED_DATE_NAMES,
  payee: `payee, payee name, merchant, merchant name, vendor, vendor name, supplier, counterparty,
    ${COUNTERPARTY_NAMES}, name, contact, beneficiary, auftraggeber empfanger,
    beguenstigter zahlungspflichtiger, begunstigter zahlungspflichtiger, name zahlungsbeteiligter,
    zahlungsempfanger, empfanger, beneficiaire, beneficiario, naam omschrijving, naam, mottagare, kontrahent,
    partner nev, partner name, to from, from to, zahlungsempfanger in, target name, ${NARRATIVE_NAMES},
    buchungstext, transaction, label`,
  payer: 'payer name, source name, zahlungspflichtiger',
  amount: `amount, billing amount, transaction amount, amount cents, amount in cents, amt, gross,
    gross amount, net amount, net, value, total, sum, betrag, umsatz, montant, importe, monto, valor, importo,
    bedrag, belopp, beløp, beløb, kwota, castka, osszeg`,
  debit: `debit, debits, debit amount, amount debit, dr, withdrawal, withdrawals, withdrawal amount,
    withdrawal amt, money out, paid out, out, outflow, spent, soll, belastung, ausgang, cargo, cargos, debe,
    debito, addebiti, uscite, dare, af`,
  credit: `credit, credits, credit amount, amount credit, cr, deposit, deposits, deposit amount, deposit amt,
    money in, paid in, in, inflow, received, haben, gutschrift, eingang, abono, abonos, haber, credito,
    accrediti, entrate, avere, bij`,
  direction: `debit credit, credit debit, debit or credit, credit debit indicator, dr cr, cr dr, d c, c d,
    balance impact, direction, in out, soll haben, s h, af bij, sens, transaction type, type, tipo, typ`,
  fee: 'fee, fees, fee amount, processing fee, gebuhr, frais, comision',
  currency: `currency, currency code, ccy, wahrung, waehrung, devise, moneda, divisa, moeda, munt, waluta,
    devizanem, payment currency, account currency`,
  account: `account name, account, source account, bank account, account number, account no, kontoname, konto,
    auftragskonto, kontonummer, compte, cuenta, conta, conto, rekening, szamlaszam, account label`,
  description: `${NARRATIVE_NAMES}, notes, note, comment, comments, payment reference, mededelingen, notiz`,
  category: 'category, category name, split, split account, kategorie, categorie, categoria, kategoria',
  categoryCode: 'category code, gl code',
  dimension: 'dimension, class, department, project, cost center, cost centre, location, kostenstelle',
  status: 'status, transaction status, state, statut, estado, stato',
  balance: `balance, running balance, running bal, closing balance, kontostand, saldo, solde,
    szamlaegyenleg`,
  externalId: 'external id',
  bankId: `fitid, transaction id, txn id, bank transaction id, unique id, transferwise id, id,
    transaktions id, tranzakcioazonosito`,
};

function toHeaderKeys(names: string): string[] {
  return names.replace(/\s/g, '').split(',');
}

const HEADER_KEYS = new Map(COLUMN_FIELDS.map(field => [field, toHeaderKeys(HEADER_NAMES[field])]));

/** A debit and a credit header that are clear only together: "Payment" is money out only beside "Deposit". */
export const DEBIT_CREDIT_KEY_PAIRS = [
  ['payment', 'deposit'],
  ['payments', 'deposits'],
  ['payments', 'receipts'],
  ['charge', 'payment'],
  ['charges', 'payments'],
] as const;

/** QuickBooks' names for the account of a journal line. */
export const JOURNAL_ACCOUNT_KEYS = ['distributionaccount', 'accountfullname'];

/** `Amount (Foreign Currency)` is not the amount that the account was charged. */
const REMARK_PATTERN = /\((?!foreign|original)[^()]*\)/gi;

function isCurrencyWord(word: string): boolean {
  return isCurrencyCode(word) || /^(euro|dollar)s?$/.test(word);
}

/** Drops spacing, units and remarks: `Amount (USD)`, `amount_usd` and `AMOUNT` have one key. */
export function getHeaderKey(header: Cell): string {
  const words = toKeywords(String(header).replace(REMARK_PATTERN, '')).split(' ');
  const key = words.filter(word => !isCurrencyWord(word)).join('');
  return words.some(isCurrencyWord)
    ? key.replace(/^(betrag|umsatz|montant|debit|credit)(in|en)$/, '$1')
    : key;
}

export function isCardHeader(header: Cell): boolean {
  return getHeaderKey(header).startsWith('card');
}

export function isCounterpartyHeader(header: Cell): boolean {
  return toHeaderKeys(COUNTERPARTY_NAMES).includes(getHeaderKey(header));
}

/** Lower is more specific; -1 when `header` does not denote `field`. */
export function getHeaderRank(header: Cell, field: ColumnField): number {
  return HEADER_KEYS.get(field)?.indexOf(getHeaderKey(header)) ?? -1;
}

export function isDebitHeader(header: Cell): boolean {
  return (
    getHeaderRank(header, 'debit') >= 0 ||
    DEBIT_CREDIT_KEY_PAIRS.some(([key]) => key === getHeaderKey(header))
  );
}

export function isKnownHeaderRow(row: Row): boolean {
  const hasField = (field: ColumnField): boolean => row.cells.some(cell => getHeaderRank(cell, field) >= 0);
  return hasField('date') && (hasField('amount') || hasField('debit') || hasField('credit'));
}
