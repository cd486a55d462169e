import { isDeepStrictEqual } from 'node:util';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const EQUALITY_MODES = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const ORDER_MODES = { asc: 'ASCENDING', desc: 'DESCENDING' };

function parseClause(clause) {
  const [, field, operator] = clause.match(/^(.*) (\S+)$/s);
  return { field, operator };
}

function getIndexMode({ order, arrayConfig }) {
  return order ?? arrayConfig;
}

/** Returns the `[field, mode]` pairs that must end an index. A range filter implies an ascending order. */
function getSortKeys(clauses) {
  const modesByField = new Map();
  for (const { field, operator } of clauses.filter(clause => clause.operator in ORDER_MODES)) {
    modesByField.set(field, ORDER_MODES[operator]);
  }
  for (const { field } of clauses.filter(clause => !(clause.operator in EQUALITY_MODES))) {
    modesByField.set(field, modesByField.get(field) ?? 'ASCENDING');
  }
  const sortKeys = [...modesByField];
  // Every index ends with the document id, in the direction of its last field.
  const implicitKey = ['documentId()', sortKeys.at(-2)?.[1] ?? 'ASCENDING'];
  return isDeepStrictEqual(sortKeys.at(-1), implicitKey) ? sortKeys.slice(0, -1) : sortKeys;
}

function hasSingleFieldIndex(collection, [field, mode]) {
  const override = fieldOverrides.find(
    entry => entry.collectionGroup === collection && isWithinPath(field, entry.fieldPath),
  );
  return !override || override.indexes.some(index => getIndexMode(index) === mode);
}

function isWithinPath(field, fieldPath) {
  return `${field}.`.startsWith(`${fieldPath}.`);
}

function hasCompositeIndex(collection, equalityKeys, sortKeys) {
  return indexes.some(({ collectionGroup, fields }) => {
    const keys = fields.map(field => [field.fieldPath, getIndexMode(field)]);
    const leadingKeys = keys.slice(0, equalityKeys.length);
    return (
      collectionGroup === collection &&
      leadingKeys.toSorted().join() === equalityKeys.toSorted().join() &&
      keys.slice(equalityKeys.length).join() === sortKeys.join()
    );
  });
}

/** Firestore serves any combination of equality filters by merging the automatic single-field indexes. */
export function isAlwaysIndexed(clause) {
  const { field, operator } = parseClause(clause);
  return operator in EQUALITY_MODES && !fieldOverrides.some(entry => isWithinPath(field, entry.fieldPath));
}

/** Returns whether production Firestore can serve the query with firestore.indexes.json. */
export function isQueryIndexed([collection, ...clauseTexts]) {
  const clauses = clauseTexts.map(parseClause);
  const equalityKeys = clauses
    .filter(({ operator }) => operator in EQUALITY_MODES)
    .map(({ field, operator }) => [field, EQUALITY_MODES[operator]]);
  const sortKeys = getSortKeys(clauses);
  const keys = [...equalityKeys, ...sortKeys];
  const needsCompositeIndex = sortKeys.length > 0 && keys.length > 1;
  return (
    hasCompositeIndex(collection, equalityKeys, sortKeys) ||
    (!needsCompositeIndex && keys.every(key => hasSingleFieldIndex(collection, key)))
  );
}
