import type { Category, Dimension } from '@footing/domain/companies/types';
import type { EditableFields } from '@footing/domain/transactions/types';
import { toKeywords } from '../reader/cells';
import type { LedgerRow } from '../reader/types';

type ClassificationNames = Pick<LedgerRow, 'category' | 'categoryCode' | 'dimension'>;
type ClassificationIds = Pick<EditableFields, 'categoryId' | 'dimensionId'>;

/** Archived records match nothing, and neither does a name that two records share. */
function createNameMatcher<Item extends Category | Dimension>(
  items: Item[],
  listNames: (item: Item) => string[],
): (name: string) => string | null {
  const idsByName = new Map<string, string | null>();
  for (const item of items.filter(({ archived }) => !archived)) {
    for (const name of new Set(listNames(item).map(toKeywords))) {
      idsByName.set(name, idsByName.has(name) ? null : item.id);
    }
  }
  idsByName.delete('');
  return name => (name && idsByName.get(toKeywords(name))) || null;
}

/** Matches by code or name, ignoring letter case, accents and punctuation. */
export function createClassificationMatcher(
  categories: Category[],
  dimensions: Dimension[],
): (names: ClassificationNames) => ClassificationIds {
  const matchCategory = createNameMatcher(categories, ({ name, code }) => [
    name,
    code,
    `${code} ${name}`,
    `${name} ${code}`,
  ]);
  const matchDimension = createNameMatcher(dimensions, ({ name }) => [name]);
  return names => ({
    categoryId: matchCategory(names.categoryCode) ?? matchCategory(names.category),
    dimensionId: matchDimension(names.dimension),
  });
}
