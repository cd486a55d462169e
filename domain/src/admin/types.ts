import type { Category, Company, Dimension, DimensionType, MembershipRole } from '../companies/types';

export type CompanyFields = Pick<Company, 'name' | 'currency' | 'timeZone'>;

export interface NewCompanyFields extends CompanyFields {
  /** The company whose categories and dimensions are copied. Null starts from the default lists. */
  sourceCompanyId: string | null;
}

export interface InvitationFields {
  email: string;
  role: MembershipRole;
}

export type CategoryFields = Pick<Category, 'name' | 'code'>;

export type DimensionFields = Pick<Dimension, 'name' | 'type'>;

export type Classification = Category | Dimension;

export type ClassificationCollection = 'categories' | 'dimensions';

export const DIMENSION_TYPES: readonly DimensionType[] = ['department', 'location', 'class', 'project'];
