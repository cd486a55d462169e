import type { Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@footing/domain/errors';
import { normalizeSearchText } from '@footing/domain/searchText';
import type { TodoTemplate } from '@footing/domain/staff/types';
import { encodeRecord } from '../core/encodeRecord';
import { getDatabase } from '../core/firebase';
import { decodeQuerySnapshot, getReference } from '../core/records';

export const TEMPLATES_COLLECTION = 'todoTemplates';

export async function readTemplates(transaction: Transaction): Promise<TodoTemplate[]> {
  return decodeQuerySnapshot(await transaction.get(getDatabase().collection(TEMPLATES_COLLECTION)));
}

/** Throws `template-name-taken` if another of `storedTemplates` has the name, ignoring case and accents. */
export function writeTemplate(
  template: Omit<TodoTemplate, 'updatedAt'>,
  storedTemplates: TodoTemplate[],
  transaction: Transaction,
): void {
  const duplicate = storedTemplates.find(
    ({ id, name }) => id !== template.id && normalizeSearchText(name) === normalizeSearchText(template.name),
  );
  if (duplicate) {
    throw new DomainError('template-name-taken', `templateId=${duplicate.id} has name=${duplicate.name}`);
  }
  transaction.set(getReference(TEMPLATES_COLLECTION, template.id), encodeRecord(template));
}
