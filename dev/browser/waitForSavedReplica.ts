import { MINUTE_MS } from '@footing/domain/dates';
import { COLLECTION_NAMES } from '@footing/domain/records/collections';
import type { SyncProgress } from '../../src/sync/replica/CollectionStorage';
import { getReplicaPrefix } from '../../src/sync/storage/storageKeys';
import { parseValue } from '../../src/sync/storage/storedValues';
import { waitUntil } from '../services/waitUntil';
import type { PreviewDevice } from './PreviewDevice';

/** Waits until the phone has saved all of the company's records, for as long as its backfill advances. */
export async function waitForSavedReplica(
  device: PreviewDevice,
  userId: string,
  companyId: string,
): Promise<void> {
  const manifestKeys = COLLECTION_NAMES.map(name => `${getReplicaPrefix(userId, companyId)}${name}/manifest`);
  let manifests: (string | null)[] = [];

  async function readChangedManifests(): Promise<(string | null)[] | null> {
    const entries = await device.page.evaluate(
      keys => window.previewDevice.storage.getMany(keys),
      manifestKeys,
    );
    const values = Object.values(entries);
    return values.join() === manifests.join() ? null : values;
  }

  do {
    manifests = await waitUntil(readChangedManifests, {
      timeoutMs: MINUTE_MS,
      description: `progress of the backfill of companyId=${companyId}`,
    });
  } while (!manifests.every(manifest => parseValue<SyncProgress>(manifest)?.isBackfillComplete));
}
