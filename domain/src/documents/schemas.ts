import { object, string } from 'yup';

export const fileRequestSchema = object({ fileKey: string().required('required').max(300, 'tooLong') });
