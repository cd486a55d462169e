import type { Category, Dimension } from '../companies/types';
import { DomainError } from '../errors';
import { normalizeSearchText } from '../searchText';
import type { AdminErrorCode } from './contracts';
import type { CategoryFields, Classification, DimensionFields } from './types';

function isSameText(firstText: string, secondText: string): boolean {
  return normalizeSearchText(firstText) === normalizeSearchText(secondText);
}

/** An archived record keeps its name and code, so that restoring it can never create a duplicate. */
function refuseDuplicate(code: AdminErrorCode, duplicate: Classification | undefined): void {
  if (duplicate) {
    throw new DomainError(code, `The value is already used by the record with id=${duplicate.id}`, {
      name: duplicate.name,
      context: duplicate.archived ? 'archived' : 'active',
    });
  }
}

/** Any number of categories can have no code. */
export function requireUniqueCategory({ name, code }: CategoryFields, otherCategories: Category[]): void {
  refuseDuplicate(
    'classification-name-taken',
    otherCategories.find(category => isSameText(category.name, name)),
  );
  refuseDuplicate(
    'category-code-taken',
    otherCategories.find(category => code !== '' && isSameText(category.code, code)),
  );
}

export function requireUniqueDimension({ name, type }: DimensionFields, otherDimensions: Dimension[]): void {
  refuseDuplicate(
    'classification-name-taken',
    otherDimensions.find(dimension => dimension.type === type && isSameText(dimension.name, name)),
  );
}
