import type { StaffMutations } from '@footing/domain/staff/contracts';
import type { MutationDefinitions } from './MutationDefinition';

export const staffMutations = {} as MutationDefinitions<StaffMutations>;
