import { EMPTY_DETAILS, EMPTY_DETAILS_INPUT } from './detailFields';
import { parseDetailsInput, toDetailsInput } from './detailsInput';

function parseInput(kind, fields, decimalSeparator = '.') {
  return parseDetailsInput(kind, { ...EMPTY_DETAILS_INPUT, ...fields }, decimalSeparator);
}

describe('parseDetailsInput', () => {
  it('stores blank fields as null', () => {
    expect(parseInput('bill', { vendor: '  ', note: '\n' })).toEqual({
      details: EMPTY_DETAILS,
      errors: {},
      isValid: true,
    });
  });

  it.each([
    ['$1,144.80', '.', 114_480],
    ['144,8', ',', 14_480],
    ['1.234', ',', 123_400],
  ])('reads the amount %j with separator %j', (text, decimalSeparator, expectedCents) => {
    expect(parseInput('receipt', { amountCents: text }, decimalSeparator).details.amountCents).toBe(
      expectedCents,
    );
  });

  it.each([
    ['bill', 'amountCents', 'twelve', 'invalidAmount'],
    ['bill', 'amountCents', '1.239', 'invalidAmount'],
    ['bill', 'vendor', 'v'.repeat(121), 'tooLong'],
    ['other', 'note', 'n'.repeat(1001), 'tooLong'],
    ['tax_document', 'taxYear', '26', 'invalidYear'],
    ['tax_document', 'taxYear', 'FY26', 'invalidYear'],
  ])("reports a %s's invalid %s", (kind, field, text, expectedMessage) => {
    expect(parseInput(kind, { [field]: text })).toMatchObject({
      errors: { [field]: expectedMessage },
      isValid: false,
    });
  });

  it('ignores the fields that the kind does not show', () => {
    const result = parseInput('tax_document', { vendor: 'Acme', amountCents: 'twelve', taxYear: ' 2026 ' });

    expect(result).toMatchObject({ details: { ...EMPTY_DETAILS, taxYear: 2026 }, isValid: true });
  });

  it('reads back what toDetailsInput wrote', () => {
    const details = { ...EMPTY_DETAILS, vendor: 'Acme', amountCents: -123_450, dueDate: '2027-02-01' };

    expect(parseDetailsInput('bill', toDetailsInput(details, ','), ',').details).toEqual(details);
  });
});
