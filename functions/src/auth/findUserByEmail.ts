import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '@footing/domain/users/types';
import { getDatabase } from '../core/firebase';
import { readQuery } from '../core/records';

export async function findUserByEmail(email: string, transaction?: Transaction): Promise<User | undefined> {
  const query = getDatabase().collection('users').where('email', '==', email).limit(1);
  const [user] = await readQuery<User>(query, transaction);
  return user;
}
