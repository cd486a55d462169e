import type { Category, Dimension } from '../companies/types';
import { requireFound } from '../records/requireFound';
import type { EditableField, EditableFields } from './types';

/** Categories and dimensions of one company. It holds at least those that a mutation refers to. */
export interface Classifications {
  categories: readonly Category[];
  dimensions: readonly Dimension[];
}

export type ClassificationField = 'categoryId' | 'dimensionId';

export const CLASSIFICATION_FIELDS: readonly ClassificationField[] = ['categoryId', 'dimensionId'];

export const COLLECTION_BY_FIELD = { categoryId: 'categories', dimensionId: 'dimensions' } as const;

function findClassification(
  field: ClassificationField,
  id: string | null,
  classifications: Classifications,
): Category | Dimension | undefined {
  return classifications[COLLECTION_BY_FIELD[field]].find(record => record.id === id);
}

/** An archived record passes, because a queued edit can be older than the archiving. */
export function requireClassifications(
  fields: Partial<EditableFields>,
  classifications: Classifications,
): void {
  for (const field of CLASSIFICATION_FIELDS) {
    const id = fields[field];
    if (id) {
      requireFound(findClassification(field, id, classifications), COLLECTION_BY_FIELD[field], id);
    }
  }
}

/** Returns the description, or the name of the category or dimension; null if the field is empty. */
export function getFieldText(
  field: EditableField,
  value: string | null,
  classifications: Classifications,
): string | null {
  return (field === 'description' ? value : findClassification(field, value, classifications)?.name) || null;
}
