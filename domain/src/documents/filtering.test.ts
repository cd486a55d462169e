import { buildDocument } from '../../../dev/fixtures/builders';
import { matchesFilter, searchDocuments } from './filtering';

describe('searchDocuments', () => {
  const receipt = buildDocument({
    fileName: 'IMG_7.jpg',
    vendor: 'Café Métro',
    note: 'Team dinner',
    amountCents: 14_480,
  });

  it.each(['img_7', 'cafe', 'DINNER metro', '144.80'])('finds a document by %j', query => {
    expect(searchDocuments([buildDocument(), receipt], query)).toEqual([receipt]);
  });

  it.each(['$3,200.00', '3,200', '3.200', '3200,00'])('finds an amount typed as %j', query => {
    const bill = buildDocument({ amountCents: 320_000 });

    expect(searchDocuments([bill, receipt], query)).toEqual([bill]);
  });

  it('does not match the text "null" in empty fields', () => {
    expect(searchDocuments([buildDocument()], 'null')).toEqual([]);
  });
});

describe('matchesFilter', () => {
  it.each([
    ['notLinked', {}, true],
    ['notLinked', { transactionId: 'transaction-1' }, false],
    ['notLinked', { todoId: 'todo-1' }, false],
    ['unprocessed', { status: 'uploaded' }, true],
    ['unprocessed', { status: 'pending' }, false],
    ['bill', { kind: 'receipt' }, false],
  ])('applies %s to %j as %s', (filter, fields, isExpected) => {
    expect(matchesFilter(buildDocument(fields), filter)).toBe(isExpected);
  });
});
