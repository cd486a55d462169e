import { saveDimensionSchema } from '@footing/domain/admin/schemas';
import { requireUniqueDimension } from '@footing/domain/admin/uniqueness';
import { defineAdminChange } from './adminTransaction';
import { saveClassification } from './classifications';

export const saveDimension = defineAdminChange<'saveDimension'>(
  saveDimensionSchema,
  (dimension, transaction) =>
    saveClassification(
      'dimensions',
      dimension,
      otherDimensions => requireUniqueDimension(dimension, otherDimensions),
      transaction,
    ),
);
