import { FieldValue, Timestamp, type DocumentData } from 'firebase-admin/firestore';
import type { EpochMs } from '@footing/domain/records/types';

/** Keeps microseconds, Firestore's precision, so that a decoded time is written back unchanged. */
export function toTimestamp(time: EpochMs): Timestamp {
  const microseconds = Math.round(time * 1000);
  return new Timestamp(Math.floor(microseconds / 1_000_000), (microseconds % 1_000_000) * 1000);
}

function isPlainObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null && value.constructor?.name === 'Object';
}

function encodeValue(name: string, value: unknown): unknown {
  if (typeof value === 'number' && name.endsWith('At')) {
    return toTimestamp(value);
  }
  if (Array.isArray(value)) {
    return value.map(element => encodeValue(name, element));
  }
  return isPlainObject(value) ? encodeFields(value) : value;
}

/** Converts every numeric `…At` field, at any depth, to a Timestamp. */
export function encodeFields(fields: object): DocumentData {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, encodeValue(name, value)]));
}

/** Returns the document data of `record`: without `id`, and with the server time as `updatedAt`. */
export function encodeRecord({ id: _id, ...fields }: { id: string }): DocumentData {
  return { ...encodeFields(fields), updatedAt: FieldValue.serverTimestamp() };
}

/** Returns the data that changes a stored record to `fields`. Replicas order the changes by `revision`. */
export function encodeChange(fields: { id: string }): DocumentData {
  return { ...encodeRecord(fields), revision: FieldValue.increment(1) };
}
