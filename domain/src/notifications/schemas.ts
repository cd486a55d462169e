import { object } from 'yup';
import { recordIdSchema } from '../validation';

export const remindClientSchema = object({ companyId: recordIdSchema });
