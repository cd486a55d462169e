import type { ErrorDetails } from '@footing/domain/errors';
import type { Mutation } from '@footing/domain/mutations';
import type { EpochMs } from '@footing/domain/records/types';

export interface Dependency {
  itemId: string;
  /** A required dependency that fails blocks the item. Any other only orders it. */
  isRequired: boolean;
}

export interface CompanyMutation {
  companyId: string;
  mutation: Mutation;
}

export interface OutboxItem extends CompanyMutation {
  /** The idempotency key. */
  id: string;
  userId: string;
  /** Earlier items only. One that has left the outbox is satisfied. */
  dependsOn: Dependency[];
  status: 'pending' | 'failed';
  /** Why the item failed. */
  error: ErrorDetails | null;
  /** The item has waited through a refused session and a new sign-in. Another refusal fails it. */
  wasSessionRefused: boolean;
  /** Estimated server time. It increases from item to item, even when the phone's clock is set back. */
  createdAt: EpochMs;
}
