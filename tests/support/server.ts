export { waitUntil } from '../../dev/services/waitUntil';
export { callAdmin } from './admin/callAdmin';
export { callAs, callMutation, getIdToken } from './calls';
export { clearEmulators } from './clearEmulators';
export { getTestAddresses } from './environment';
export { generateJpeg, generatePdf, readStoredFile, seedStoredDocument } from './files';
export { listMail, readSignInCode, waitForMail } from './mail';
export { queryRecords, readRecord, storeRecords, updateRecord } from './records';
export { seedAdmin, seedCompany, seedRecords, seedUser, type SeededCompany } from './seed';
