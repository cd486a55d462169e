import { account } from './account';
import { admin } from './admin';
import { auth } from './auth';
import { common } from './common';
import { documents } from './documents';
import { errors } from './errors';
import { home } from './home';
import { ledger } from './ledger';
import { messages } from './messages';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { outbox } from './outbox';
import { staff } from './staff';
import { todos } from './todos';
import { transactions } from './transactions';
import { validation } from './validation';

/** Each key is an i18next namespace. */
export const en = {
  account,
  admin,
  auth,
  common,
  documents,
  errors,
  home,
  ledger,
  messages,
  navigation,
  notifications,
  outbox,
  staff,
  todos,
  transactions,
  validation,
};
