import type { MembershipRole } from '@footing/domain/companies/types';
import type { Mutation } from '@footing/domain/mutations';
import type { CollectionName, RecordsByCollection } from '@footing/domain/records/collections';
import type { SeededRandom } from '../../../dev/seed/SeededRandom';
import { selectActiveCompanyId } from '../../../src/store/selectors/accountSelectors';
import { selectRecords } from '../../../src/store/selectors/recordSelectors';
import type { OutboxItem } from '../../../src/sync/outbox/OutboxItem';
import { parseValue } from '../../../src/sync/storage/storedValues';
import type { UserSession } from '../../../src/sync/UserSession';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { pickOptionalItem } from '../randomChoices';

export interface OperationContext {
  device: SimulatedDevice;
  session: UserSession;
  role: MembershipRole;
  random: SeededRandom;
  /** Unique to this operation, so that its effects can be counted on the server. */
  text: string;
}

/** One interaction of a user with the app. */
export interface Operation {
  name: string;
  weight: number;
  /** Omit to admit both roles. */
  role?: MembershipRole;
  /** Resolves false when the app offered nothing to act on, or was killed before it stored the input. */
  runOperation(context: OperationContext): Promise<boolean>;
}

type MutationBuilder = (
  context: OperationContext,
) => Mutation[] | undefined | Promise<Mutation[] | undefined>;

/** Picks among the records that the user sees. */
export function pickRecord<Name extends CollectionName>(
  { device, random }: OperationContext,
  collection: Name,
  isCandidate: (record: RecordsByCollection[Name]) => boolean = () => true,
): RecordsByCollection[Name] | undefined {
  return pickOptionalItem(random, selectRecords(device.state, collection).filter(isCandidate));
}

/** Returns a `runOperation` that enqueues the built mutations and logs each as an action. */
export function enqueueWith(buildMutations: MutationBuilder): Operation['runOperation'] {
  return async context => {
    const { device, session, text } = context;
    const companyId = selectActiveCompanyId(device.state);
    const mutations = companyId && (await buildMutations(context));
    if (!mutations) {
      return false;
    }
    const previousKeys = new Set(device.listStoredOutboxKeys());
    const result = await device.process.waitForTask(session.enqueueMutations(mutations, companyId));
    const storedItems = device
      .listStoredOutboxKeys()
      .filter(key => !previousKeys.has(key))
      .flatMap(key => parseValue<OutboxItem>(device.storage.entries.get(key)) ?? []);
    if (result === 'killed' && storedItems.length === 0) {
      return false;
    }
    if (storedItems.length !== mutations.length) {
      throw new Error(
        `The app accepted mutationCount=${mutations.length} and stored itemCount=${storedItems.length}`,
      );
    }
    storedItems.forEach(item => device.actionLog.addAction(item, text));
    return true;
  };
}
