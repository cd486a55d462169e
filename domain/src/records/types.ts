/** Milliseconds since the Unix epoch. Firestore stores every field named `…At` as a Timestamp. */
export type EpochMs = number;

/** A calendar day without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** The `updatedAt` of a record that only the phone has, so that any version from the server replaces it. */
export const UNCONFIRMED_UPDATED_AT = 0;

/** Firestore takes `updatedAt` when a write arrives. The write can then wait this long for the record's lock. */
export const MAX_COMMIT_DELAY_MS = 60_000;

/** Excludes path separators and every character that a URL would escape. */
export const RECORD_ID_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;

export interface CompanyRecord {
  id: string;
  companyId: string;
  /** Always server time. */
  updatedAt: EpochMs;
  /** Incremented by every change. Can be absent until the first one. */
  revision?: number;
}

/** Replaces a deleted record, so that replicas learn of the deletion. */
export interface Tombstone extends CompanyRecord {
  deletedAt: EpochMs;
}
