import type { CollectionName } from '@footing/domain/records/collections';
import { reconnectWithDeniedQuery } from './reconnectWithDeniedQuery';
import type { Scene } from './Scene';

/** The loading, offline and error states of a client's tab that lists `collection`. */
export function buildFirstLoadScenes(tabName: string, collection: CollectionName): Scene[] {
  return [
    {
      name: 'loading',
      login: 'client',
      firstLoad: 'held',
      async run({ device, capture }) {
        await device.pressTab(tabName);
        await capture();
      },
    },
    {
      name: 'nothing-saved',
      login: 'client',
      firstLoad: 'offline',
      async run({ device, capture }) {
        await device.pressTab(tabName);
        await capture();
        await reconnectWithDeniedQuery(device, collection);
        await capture('error');
      },
    },
  ];
}
