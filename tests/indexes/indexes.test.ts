import { readdirSync, readFileSync } from 'node:fs';
import { findQueryClauses } from './findQueryClauses';
import { isAlwaysIndexed, isQueryIndexed } from './indexRules';
import { QUERY_CATALOG } from './queryCatalog';

const SOURCE_PATHS = ['functions/src', 'scripts', 'src']
  .flatMap(directory => readdirSync(directory, { recursive: true }).map(name => `${directory}/${name}`))
  .filter(filePath => /(?<!\.test)\.tsx?$/.test(filePath));

function readClauses(filePath) {
  return findQueryClauses(filePath, readFileSync(filePath, 'utf8'));
}

describe('tests/indexes/queryCatalog.ts', () => {
  it('lists every source file whose queries can need an index', () => {
    const expectedPaths = SOURCE_PATHS.filter(filePath => !readClauses(filePath).every(isAlwaysIndexed));

    expect(Object.keys(QUERY_CATALOG).sort()).toEqual(expectedPaths.sort());
  });
});

describe.each(Object.entries(QUERY_CATALOG))('%s', (filePath, { clauseCount, queries }) => {
  it('has only the clauses that the catalog lists', () => {
    const clauses = readClauses(filePath);

    expect(clauses.filter(clause => !queries.flat().includes(clause))).toEqual([]);
    expect(clauses).toHaveLength(clauseCount);
  });

  it('has an index for every query', () => {
    expect(queries.filter(query => !isQueryIndexed(query))).toEqual([]);
  });
});

describe('isQueryIndexed', () => {
  it.each([
    ['a sort without a composite index', ['todos', 'companyId ==', 'title asc']],
    ['the opposite direction', ['todos', 'companyId ==', 'updatedAt asc']],
    ['a range whose implied order is the opposite direction', ['todos', 'companyId ==', 'updatedAt >']],
    ['an additional equality filter', ['todos', 'companyId ==', 'title ==', 'updatedAt desc']],
    [
      'a document id in the opposite direction',
      ['todos', 'companyId ==', 'updatedAt desc', 'documentId() asc'],
    ],
    ['an exempt field', ['todos', 'updatedAt >']],
  ])('rejects %s', (_description, query) => {
    expect(isQueryIndexed(query)).toBe(false);
  });
});

it('exempts the updatedAt of transactions from single-field indexes, which would limit the rate of an import', () => {
  const { fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

  expect(fieldOverrides).toContainEqual({
    collectionGroup: 'transactions',
    fieldPath: 'updatedAt',
    indexes: [],
  });
});
