import { buildDocument, buildTransaction } from '../../../dev/fixtures/builders';
import { suggestDocument, suggestTransaction } from './matching';
import { isSameVendor } from './vendorNames';

function buildReceipt(overrides = {}) {
  return buildDocument({
    kind: 'receipt',
    vendor: 'Basil Kitchen',
    amountCents: 10_000,
    billDate: '2026-12-18',
    ...overrides,
  });
}

function buildCharge(overrides = {}) {
  return buildTransaction({
    payee: 'TST* BASIL KITCHEN 042',
    amountCents: -10_000,
    date: '2026-12-18',
    ...overrides,
  });
}

describe('suggestTransaction', () => {
  it.each([
    ['the same amount', {}, {}, 'sameAmount'],
    ['a charge that posts a week later', {}, { date: '2026-12-25' }, 'sameAmount'],
    ["the same amount under the vendor's legal name", {}, { payee: 'BK Hospitality' }, 'sameAmount'],
    ['a refund', { amountCents: -10_000 }, { amountCents: 10_000 }, 'sameAmount'],
    ['a 20% tip', {}, { amountCents: -12_000 }, 'amountWithTip'],
    ['a tip when only the date is known', { vendor: null }, { amountCents: -12_000 }, 'amountWithTip'],
    ['the vendor when the amount is unknown', { amountCents: null }, {}, 'sameVendor'],
  ])('matches %s', (_description, receipt, charge, expectedReason) => {
    expect(suggestTransaction(buildReceipt(receipt), [buildCharge(charge)]).reason).toBe(expectedReason);
  });

  it.each([
    ['a charge eight days later', {}, { date: '2026-12-26' }],
    ['a charge two days earlier', {}, { date: '2026-12-16' }],
    ['a smaller charge', {}, { amountCents: -9999 }],
    ['a charge 31% larger', {}, { amountCents: -13_100 }],
    ["another vendor's charge in the tip range", {}, { payee: 'Skyline Air', amountCents: -12_000 }],
    ['a deposit of the same amount', {}, { amountCents: 10_000 }],
    ['a charge that has a receipt', {}, { receiptIds: ['other-receipt'] }],
    ['a receipt without details', { vendor: null, amountCents: null }, {}],
    ['a tax document', { kind: 'tax_document' }, {}],
  ])('does not match %s', (_description, receipt, charge) => {
    expect(suggestTransaction(buildReceipt(receipt), [buildCharge(charge)])).toBeNull();
  });

  it('looks back from the upload when the receipt has no date', () => {
    const receipt = buildReceipt({ billDate: null, createdAt: new Date(2027, 1, 9).getTime() });

    expect(suggestTransaction(receipt, [buildCharge()]).reason).toBe('sameAmount');
  });

  it.each([
    ['the same amount to a tip', { date: '2026-12-22' }, { amountCents: -11_500 }],
    ['the same vendor to a closer date', { date: '2026-12-22' }, { payee: 'Skyline Air' }],
    ['the closer of two dates', { date: '2026-12-19' }, { date: '2026-12-23' }],
  ])('prefers %s', (_description, betterFields, worseFields) => {
    const betterCharge = buildCharge(betterFields);

    expect(suggestTransaction(buildReceipt(), [buildCharge(worseFields), betterCharge]).record).toBe(
      betterCharge,
    );
  });
});

describe('suggestDocument', () => {
  it('finds the receipt of a charge with a tip', () => {
    const receipt = buildReceipt();

    const match = suggestDocument(buildCharge({ amountCents: -11_800 }), [
      buildReceipt({ amountCents: 500 }),
      receipt,
    ]);

    expect(match.record).toBe(receipt);
  });

  it('skips a receipt that has a transaction', () => {
    expect(suggestDocument(buildCharge(), [buildReceipt({ transactionId: 'other' })])).toBeNull();
  });
});

describe('isSameVendor', () => {
  it.each([
    ['Blue Bottle Coffee', 'SQ *BLUE BOTTLE COF 0412', true],
    ["McDonald's", 'MCDONALDS F1234', true],
    ['The Home Depot', 'HOMEDEPOT.COM', true],
    ['Café Métro', 'CAFE METRO', true],
    ['Uber Technologies, Inc.', 'Uber', true],
    ['BP', 'BP#9528', true],
    ['UPS', 'Upstate Catering', false],
    ['Blue Bottle', 'Blue Apron', false],
    ['Inc.', 'Harborview Inc', false],
  ])('compares %j with %j as %s', (vendor, payee, isExpected) => {
    expect(isSameVendor(vendor, payee)).toBe(isExpected);
  });
});
