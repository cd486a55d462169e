export { abortUpload } from './abortUpload';
export { clearAbandonedUploads } from './clearAbandonedUploads';
export { completeUpload } from './completeUpload';
export { deleteDocument } from './deleteDocument';
export { getDownloadUrl } from './getDownloadUrl';
export { getUploadTargets } from './getUploadTargets';
export { linkDocument } from './linkDocument';
export { setDocumentsProcessed } from './setDocumentsProcessed';
