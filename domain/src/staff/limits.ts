export const MAX_TEMPLATE_NAME_LENGTH = 30;

/** Keeps the firm's templates within one storage value on the phone. */
export const MAX_TEMPLATE_COUNT = 100;
