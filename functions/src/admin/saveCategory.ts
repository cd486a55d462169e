import { saveCategorySchema } from '@footing/domain/admin/schemas';
import { requireUniqueCategory } from '@footing/domain/admin/uniqueness';
import { defineAdminChange } from './adminTransaction';
import { saveClassification } from './classifications';

export const saveCategory = defineAdminChange<'saveCategory'>(saveCategorySchema, (category, transaction) =>
  saveClassification(
    'categories',
    category,
    otherCategories => requireUniqueCategory(category, otherCategories),
    transaction,
  ),
);
