export { deleteAccount } from './deleteAccount';
export { finishAccountDeletion } from './finishAccountDeletion';
export { getAccountStatus } from './getAccountStatus';
