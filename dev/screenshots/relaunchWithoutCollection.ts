import type { CollectionName } from '@footing/domain/records/collections';
import { getReplicaPrefix } from '../../src/sync/storage/storageKeys';
import { removeSavedValues } from './removeSavedValues';
import type { SceneContext } from './Scene';

/** Restarts the client's offline phone online, with `collection` still loading and the others saved. */
export async function relaunchWithoutCollection(
  { device, demo }: Pick<SceneContext, 'device' | 'demo'>,
  collection: CollectionName,
): Promise<void> {
  await device.waitForText('Hello, Maya');
  await removeSavedValues(
    device,
    `${getReplicaPrefix(demo.users.client.id, demo.northwind.company.id)}${collection}`,
  );
  await device.holdRequests('firestore');
  await device.changeSettings({ isOffline: false });
  await device.launchApp();
}
