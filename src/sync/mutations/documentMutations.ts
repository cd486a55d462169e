import type { DocumentMutations } from '@footing/domain/documents/contracts';
import type { MutationDefinitions } from './MutationDefinition';

export const documentMutations = {} as MutationDefinitions<DocumentMutations>;
