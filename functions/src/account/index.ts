export { deleteAccount } from './deleteAccount';
export { finishAccountDeletion } from './finishAccountDeletion';
