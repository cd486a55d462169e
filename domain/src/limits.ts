// firestore.rules repeats the limits of the fields that owners write directly.
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_TODO_TITLE_LENGTH = 120;
export const MAX_TODO_DESCRIPTION_LENGTH = 2000;
export const MAX_NEXT_STEP_LENGTH = 300;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_VENDOR_LENGTH = 120;
export const MAX_DOCUMENT_NOTE_LENGTH = 1000;
export const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;
export const MAX_FILES_PER_UPLOAD = 10;
