import { buildTransaction } from '../../../dev/fixtures/builders';
import { sumAbsoluteCents } from './totals';

describe('sumAbsoluteCents', () => {
  it('does not offset an outflow with an inflow', () => {
    const transactions = [buildTransaction({ amountCents: -500 }), buildTransaction({ amountCents: 200 })];

    expect(sumAbsoluteCents(transactions, 'USD')).toBe(700);
  });

  it('leaves out another currency', () => {
    const transactions = [buildTransaction({ amountCents: -500 }), buildTransaction({ currency: 'EUR' })];

    expect(sumAbsoluteCents(transactions, 'USD')).toBe(500);
  });
});
