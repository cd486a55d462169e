import { boolean, number, object, ref, string } from 'yup';
import { isCurrencyCode } from '../currencies';
import { buildLineSchema, emailSchema, recordIdSchema, uuidSchema } from '../validation';
import { MAX_CATEGORY_CODE_LENGTH, MAX_CLASSIFICATION_NAME_LENGTH, MAX_COMPANY_NAME_LENGTH } from './limits';
import { DIMENSION_TYPES } from './types';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

const companyFieldsSchema = object({
  name: buildLineSchema(MAX_COMPANY_NAME_LENGTH).required('required'),
  currency: string()
    .uppercase()
    .required('invalidId')
    .test({ name: 'currency', message: 'invalidId', skipAbsent: true, test: isCurrencyCode }),
  timeZone: string().required('invalidId'),
});

// Only the server checks the zone. It is what computes with it, and an old phone lacks the newer names.
const timeZoneSchema = string()
  .required()
  .test({ name: 'timeZone', message: 'invalidId', skipAbsent: true, test: isTimeZone });

export const companyFormSchema = companyFieldsSchema.shape({ sourceCompanyId: recordIdSchema.nullable() });

export const createCompanySchema = companyFormSchema.shape({
  companyId: uuidSchema,
  timeZone: timeZoneSchema,
});

export const updateCompanySchema = companyFieldsSchema.shape({
  companyId: recordIdSchema,
  timeZone: timeZoneSchema,
});

export const setCompanyStatusSchema = object({
  companyId: recordIdSchema,
  status: string()
    .oneOf(['active', 'inactive'] as const)
    .required(),
});

export const invitationFormSchema = object({
  email: emailSchema,
  role: string()
    .oneOf(['client', 'accountant'] as const)
    .required(),
});

export const inviteMemberSchema = invitationFormSchema.shape({ companyId: recordIdSchema });

export const removeMemberSchema = object({ companyId: recordIdSchema, userId: recordIdSchema });

export const resendInvitationSchema = removeMemberSchema.shape({
  invitationSentAt: number().defined().nullable(),
});

export const offboardAccountantSchema = object({
  userId: recordIdSchema,
  successorUserId: recordIdSchema.notOneOf([ref('userId')]),
});

export const setAdminRoleSchema = object({ userId: recordIdSchema, isAdmin: boolean().required() });

const classificationNameSchema = buildLineSchema(MAX_CLASSIFICATION_NAME_LENGTH).required('required');
const classificationKey = { companyId: recordIdSchema, id: uuidSchema };

const categoryFieldsSchema = object({
  name: classificationNameSchema,
  code: buildLineSchema(MAX_CATEGORY_CODE_LENGTH),
});

export const saveCategorySchema = categoryFieldsSchema.shape(classificationKey);

const dimensionFieldsSchema = object({
  name: classificationNameSchema,
  type: string().oneOf(DIMENSION_TYPES).required(),
});

export const saveDimensionSchema = dimensionFieldsSchema.shape(classificationKey);

export const classificationFormSchema = categoryFieldsSchema.concat(dimensionFieldsSchema);

export const setClassificationArchivedSchema = object({
  ...classificationKey,
  collection: string()
    .oneOf(['categories', 'dimensions'] as const)
    .required(),
  archived: boolean().required(),
});
