import { buildUser } from '../fixtures/builders';
import { CompanySeed } from './CompanySeed';
import { generateRecords } from './generateRecords';
import { SeededRandom } from './SeededRandom';

function generateAmounts(randomSeed) {
  const seed = new CompanySeed({}, buildUser(), buildUser({ role: 'accountant' }));
  generateRecords(seed, new SeededRandom(randomSeed), { transactionCount: 20 });
  return seed.transactions.map(transaction => transaction.amountCents);
}

describe('generateRecords', () => {
  it('generates the same amounts from the same seed', () => {
    expect(generateAmounts(7)).toEqual(generateAmounts(7));
  });

  it('generates different amounts from a different seed', () => {
    expect(generateAmounts(7)).not.toEqual(generateAmounts(8));
  });
});
