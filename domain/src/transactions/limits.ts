export const MAX_EXTERNAL_ID_LENGTH = 255;
export const MAX_PAYEE_LENGTH = 500;
export const MAX_ACCOUNT_LENGTH = 200;
export const MAX_TRANSACTION_DESCRIPTION_LENGTH = 1000;
export const MAX_FLAG_QUESTION_LENGTH = 500;
export const MAX_FLAG_ANSWER_LENGTH = 2000;
export const MAX_IMPORT_ROW_COUNT = 10_000;
/** The phone splits a larger selection into several mutations. */
export const MAX_FLAG_TARGET_COUNT = 200;
