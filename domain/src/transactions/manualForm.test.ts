import { buildManualFormSchema, toFormValues, toLedgerFields } from './manualForm';

const FIELDS = { date: '2024-03-04', payee: 'Market', amountCents: -2050, currency: 'USD', account: 'Cash' };
const VALUES = toFormValues(FIELDS, '.');
const manualFormSchema = buildManualFormSchema('.');

describe('the manual transaction form', () => {
  it('round-trips the ledger fields', () => {
    expect(toLedgerFields(VALUES, '.')).toEqual(FIELDS);
  });

  it("writes the amount with the phone's decimal separator", () => {
    expect(toFormValues(FIELDS, ',').amount).toBe('20,50');
  });

  it.each([
    ['outflow', '20,50', -2050],
    ['outflow', '-$20.50', -2050],
    ['inflow', '1,500', 150000],
    ['inflow', '1,020.50', 102050],
  ])('reads direction=%s and amount=%j as %d cents', (direction, amount, expectedCents) => {
    const values = manualFormSchema.validateSync({ ...VALUES, direction, amount });

    expect(toLedgerFields(values, '.').amountCents).toBe(expectedCents);
  });

  it.each([
    ['outflow', ''],
    ['outflow', '0'],
    ['outflow', '1.234'],
    ['inflow', '-20'],
  ])('refuses direction=%s with amount=%j', (direction, amount) => {
    expect(() => manualFormSchema.validateSync({ ...VALUES, direction, amount })).toThrow('invalidAmount');
  });
});
