import uuid from 'react-native-uuid';

/** Returns the id of a new record or outbox item. */
export function createId(): string {
  return uuid.v4();
}
