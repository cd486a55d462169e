import type { MessageMutations } from '@footing/domain/messages/contracts';
import type { MutationDefinitions } from './MutationDefinition';

export const messageMutations = {} as MutationDefinitions<MessageMutations>;
