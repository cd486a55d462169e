import type { MembershipRole } from './companies/types';
import type { MutationPayloads } from './contracts';
import type { ErrorDetails } from './errors';
import type { RecordChange } from './records/collections';
import type { EpochMs } from './records/types';

export type MutationType = keyof MutationPayloads;

export type Mutation<Type extends MutationType = MutationType> = {
  [Name in Type]: { type: Name; payload: MutationPayloads[Name] };
}[Type];

/** Input of the pure functions that compute a mutation's changes, both on the server and on the phone. */
export interface MutationContext {
  /** The idempotency key. Records that the mutation creates derive their ids from it. */
  mutationId: string;
  companyId: string;
  actor: { userId: string; displayName: string; role: MembershipRole };
  now: EpochMs;
}

/** Who creates a record, in which company and when. */
export interface Authorship {
  companyId: string;
  userId: string;
  now: EpochMs;
}

/** What the callable of a mutation receives. The callable's name is the mutation's type. */
export type MutationRequest<Payload> = Payload & { mutationId: string; companyId: string };

export interface MutationResponse {
  /** The stored version of each record that the mutation concerns. */
  changes: RecordChange[];
  /** Set when the mutation was accepted without its full effect. The app shows it to the author. */
  warning: ErrorDetails | null;
}
