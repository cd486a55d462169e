import type { DocumentErrorCode } from '@footing/domain/documents/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const documents = {};

export const documentsErrors = {
  'file-type-not-allowed': 'Only PDF, JPEG, PNG, HEIC, CSV and XLSX files can be sent.',
  'file-too-large': 'This file is over the 25 MB limit.',
  'file-empty': 'This file is empty.',
  'file-unreadable': "We couldn't read this file. Choose it again.",
  'file-count-exceeded': 'You can send up to 10 files at a time.',
  'file-corrupted': 'This file was damaged on the way. Send it again.',
  'file-not-uploaded': "This file hasn't finished uploading.",
  'local-file-missing': 'This file is no longer on this phone. Choose it again.',
  'upload-refused': 'The upload was refused. Try again.',
  'upload-incomplete': "The upload didn't finish. Try again.",
  'not-the-uploader': 'Only the person who uploaded this document can do that.',
  'document-processed': 'Your accounting team has already processed this document.',
  'document-on-completed-todo': 'This document belongs to a completed to-do.',
} satisfies ErrorMessages<DocumentErrorCode>;
