import { buildTransaction } from '../../../dev/fixtures/builders';
import { EMPTY_FILTER, filterTransactions } from './search';

const transactions = [
  buildTransaction({
    payee: 'Cloud hosting',
    description: 'Staging API',
    amountCents: -12900,
    date: '2024-03-04',
    categoryId: 'software',
  }),
  buildTransaction({ payee: 'Café Métro', amountCents: -529, date: '2024-03-01', receiptIds: ['receipt-1'] }),
  buildTransaction({ payee: "Sam's  Club", amountCents: -123456, date: '2024-02-29' }),
  buildTransaction({ payee: 'Harborview', amountCents: 1850000, date: '2023-03-15', categoryId: 'revenue' }),
];

function findPayees(filter) {
  return filterTransactions(
    transactions,
    { ...EMPTY_FILTER, ...filter },
    transaction => transaction.receiptIds.length > 0,
  ).map(transaction => transaction.payee);
}

describe('filterTransactions', () => {
  it.each([
    [' CLOUD ', ['Cloud hosting']],
    ['api', ['Cloud hosting']],
    ['staging cloud', ['Cloud hosting']],
    ['cafe metro', ['Café Métro']],
    ['hárbor', ['Harborview']],
    ['sam\u2019s club', ["Sam's  Club"]],
    ['129', ['Cloud hosting']],
    ['-$129.00', ['Cloud hosting']],
    ['cloud 129', ['Cloud hosting']],
    ['5,29', ['Café Métro']],
    ['1,234', ["Sam's  Club"]],
    ['1 234,56 €', ["Sam's  Club"]],
    ['18,5', ['Harborview']],
    ['29', []],
    ['.*', []],
  ])('finds for query=%j the payees %j', (query, expectedPayees) => {
    expect(findPayees({ query })).toEqual(expectedPayees);
  });

  it('keeps one month of one year', () => {
    expect(findPayees({ month: '2024-03' })).toEqual(['Cloud hosting', 'Café Métro']);
  });

  it('keeps the uncategorized ones', () => {
    expect(findPayees({ isUncategorizedOnly: true })).toEqual(['Café Métro', "Sam's  Club"]);
  });

  it('keeps the outflows without a receipt', () => {
    expect(findPayees({ isMissingReceiptOnly: true })).toEqual(['Cloud hosting', "Sam's  Club"]);
  });

  it('combines the filters', () => {
    expect(findPayees({ query: 'c', month: '2024-03', isUncategorizedOnly: true })).toEqual(['Café Métro']);
  });
});
