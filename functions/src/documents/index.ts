export { abortUpload } from './abortUpload';
export { clearAbandonedUploads } from './clearAbandonedUploads';
export { completeUpload } from './completeUpload';
export { getDownloadUrl } from './getDownloadUrl';
export { getUploadTargets } from './getUploadTargets';
