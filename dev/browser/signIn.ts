import { fetchMail, fetchSignInCode } from '../services/mailInbox';
import { waitUntil } from '../services/waitUntil';
import { openDevice } from './openDevice';
import type { PreviewDevice } from './PreviewDevice';
import type { PreviewBrowser } from './startPreviewBrowser';

/** Submits the sign-in form and returns the code that arrives by mail. */
export async function requestSignInCode(device: PreviewDevice, email: string): Promise<string> {
  const { addresses } = device;
  const previousMailCount = (await fetchMail(addresses, email)).length;
  await device.fillField('Work e-mail', email);
  await device.pressControl('Send code');
  await device.waitForText('Check your e-mail');
  await waitUntil(async () => (await fetchMail(addresses, email)).length > previousMailCount);
  return waitUntil(() => fetchSignInCode(addresses, email));
}

/** Signs in from the sign-in screen, through the e-mailed code. */
export async function signIn(device: PreviewDevice, email: string): Promise<void> {
  await device.fillField(/code/i, await requestSignInCode(device, email));
  await device.getText('Check your e-mail').waitFor({ state: 'hidden' });
}

export async function openSignedInDevice(preview: PreviewBrowser, email: string): Promise<PreviewDevice> {
  const device = await openDevice(preview);
  await device.launchApp();
  await signIn(device, email);
  return device;
}
