export { copyProfileToMemberships } from './copyProfileToMemberships';
export { requestCode } from './requestCode';
export { verifyCode } from './verifyCode';
