import type { Category, Dimension } from '@footing/domain/companies/types';
import { buildCategory, buildDimension } from '../fixtures/builders';

const CATEGORIES: Partial<Category>[] = [
  { code: '4000', name: 'Revenue' },
  { code: '4900', name: 'Interest income' },
  { code: '6000', name: 'Salaries' },
  { code: '6050', name: 'Contractors' },
  { code: '6100', name: 'Rent' },
  { code: '6150', name: 'Utilities' },
  { code: '6200', name: 'Software' },
  { code: '6250', name: 'Equipment' },
  { code: '6300', name: 'Advertising' },
  { code: '6400', name: 'Travel' },
  { code: '6450', name: 'Meals' },
  { code: '6500', name: 'Legal fees' },
  { code: '6600', name: 'Insurance' },
  { code: '6700', name: 'Bank fees' },
  { code: '6800', name: 'Office supplies', archived: true },
  { code: '6850', name: 'Postage', archived: true },
];

const DIMENSIONS: Partial<Dimension>[] = [
  { type: 'department', name: 'Engineering' },
  { type: 'department', name: 'Marketing' },
  { type: 'department', name: 'Operations' },
  { type: 'department', name: 'Sales' },
  { type: 'location', name: 'San Francisco' },
  { type: 'location', name: 'Remote' },
  { type: 'class', name: 'Research' },
  { type: 'project', name: 'Public API' },
  { type: 'project', name: 'Beta launch', archived: true },
];

export function buildCategories(companyId: string): Category[] {
  return CATEGORIES.map(category => buildCategory({ companyId, ...category }));
}

export function buildDimensions(companyId: string): Dimension[] {
  return DIMENSIONS.map(dimension => buildDimension({ companyId, ...dimension }));
}
