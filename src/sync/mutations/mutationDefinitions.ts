import type { MutationPayloads } from '@footing/domain/contracts';
import type { Mutation } from '@footing/domain/mutations';
import type { OutboxItem } from '../outbox/OutboxItem';
import { documentMutations } from './documentMutations';
import { messageMutations } from './messageMutations';
import type { MutationDefinition, MutationDefinitions, MutationOrdering } from './MutationDefinition';
import { staffMutations } from './staffMutations';
import { todoMutations } from './todoMutations';
import { transactionMutations } from './transactionMutations';

const DEFINITIONS: MutationDefinitions<MutationPayloads> = {
  ...todoMutations,
  ...transactionMutations,
  ...documentMutations,
  ...messageMutations,
  ...staffMutations,
};

export function getDefinition(mutation: Mutation): MutationDefinition<Mutation['payload']> {
  return DEFINITIONS[mutation.type];
}

export function getOrdering({
  mutation,
  companyId,
}: Pick<OutboxItem, 'mutation' | 'companyId'>): MutationOrdering {
  return getDefinition(mutation).getOrdering(mutation.payload, companyId);
}
