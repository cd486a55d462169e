import type { Category, Dimension } from '../companies/types';
import { pickChangedFields } from '../pickChangedFields';
import { normalizeSearchText } from '../searchText';
import type { Classifications } from './classifications';
import { EDITABLE_FIELDS } from './fieldEdits';
import { getSearchKeys } from './search';
import type { EditableFields, Transaction } from './types';

export interface ClassificationSuggestion {
  category: Category;
  dimension: Dimension | null;
  useCount: number;
}

/** What a client replied to one flag, in a form that can be repeated on another. */
export interface FlagReply {
  answer: string;
  fields: Partial<EditableFields>;
}

function getOthersOfPayee(transaction: Transaction, transactions: readonly Transaction[]): Transaction[] {
  const { payee } = getSearchKeys(transaction);
  return transactions.filter(other => other.id !== transaction.id && getSearchKeys(other).payee === payee);
}

function indexActiveRecords<Item extends Category | Dimension>(
  records: readonly Item[],
): Map<string | null, Item> {
  return new Map(records.filter(record => !record.archived).map(record => [record.id, record]));
}

/**
 * Returns the category and dimension that the payee's other transactions hold most often. A tie goes to the
 * pair that comes first in `transactions`. Archived records are never suggested.
 */
export function suggestClassification(
  transaction: Transaction,
  transactions: readonly Transaction[],
  { categories, dimensions }: Classifications,
): ClassificationSuggestion | null {
  const categoriesById = indexActiveRecords(categories);
  const dimensionsById = indexActiveRecords(dimensions);
  const suggestionsByKey = new Map<string, ClassificationSuggestion>();
  for (const other of getOthersOfPayee(transaction, transactions)) {
    const category = categoriesById.get(other.categoryId);
    const dimension = dimensionsById.get(other.dimensionId) ?? null;
    if (category) {
      const key = `${category.id}/${dimension?.id}`;
      suggestionsByKey.set(key, {
        category,
        dimension,
        useCount: (suggestionsByKey.get(key)?.useCount ?? 0) + 1,
      });
    }
  }
  return [...suggestionsByKey.values()].sort((first, second) => second.useCount - first.useCount)[0] ?? null;
}

/** A suggestion without a dimension leaves the transaction's own in place. */
export function getSuggestedFields({
  category,
  dimension,
}: ClassificationSuggestion): Partial<EditableFields> {
  return dimension ? { categoryId: category.id, dimensionId: dimension.id } : { categoryId: category.id };
}

/** The reply consists of `answer` and the fields whose latest edit is by `userId`. */
export function getFlagReply(transaction: Transaction, answer: string, userId: string): FlagReply {
  const editedFields = EDITABLE_FIELDS.filter(
    field => transaction.fieldVersions[field]?.userId === userId && transaction[field],
  );
  return { answer, fields: Object.fromEntries(editedFields.map(field => [field, transaction[field]])) };
}

/** Returns the edits that repeat `reply` on `transaction`. A description that it already has stays. */
export function getReplyEdits(transaction: Transaction, { fields }: FlagReply): Partial<EditableFields> {
  const description = transaction.description || (fields.description ?? '');
  return pickChangedFields<Partial<EditableFields>>(transaction, { ...fields, description });
}

/** Returns the payee's other open flags with the same question, for which `reply` is a valid reply. */
export function findSimilarFlags(
  transaction: Transaction,
  reply: FlagReply,
  transactions: readonly Transaction[],
): Transaction[] {
  const question = normalizeSearchText(transaction.flagQuestion ?? '');
  return getOthersOfPayee(transaction, transactions).filter(
    other =>
      other.flagState === 'flagged' &&
      normalizeSearchText(other.flagQuestion ?? '') === question &&
      (reply.answer !== '' || Object.keys(getReplyEdits(other, reply)).length > 0),
  );
}
