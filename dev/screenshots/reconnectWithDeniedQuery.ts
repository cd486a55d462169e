import type { PreviewDevice } from '../browser/PreviewDevice';

/** Reconnects an offline phone on which loading `collection` fails, and waits for the error state. */
export async function reconnectWithDeniedQuery(device: PreviewDevice, collection: string): Promise<void> {
  // The rules deny a query on an unknown collection.
  await device.page.route('**/Listen/channel*', route =>
    route.continue({
      postData: route.request().postData()?.replaceAll(`%22${collection}%22`, '%22other%22'),
    }),
  );
  await device.changeSettings({ isOffline: false });
  await device.getControl('Retry').waitFor();
}
