import { getServiceUrl } from '../../dev/services/ServiceAddresses';
import { pingFunctions } from '../../dev/services/startEmulators';
import { getTestAddresses } from './environment';
import { readSuccessBody } from './http';

/** Deletes every document, Auth user and mail. Only a file in tests/exclusive may call it. */
export async function clearEmulators(): Promise<void> {
  const { testPath } = expect.getState();
  if (!testPath?.includes('/tests/exclusive/')) {
    throw new Error(`testPath=${testPath} is not in tests/exclusive, so other files share its emulators`);
  }
  const addresses = getTestAddresses();
  // Triggers that earlier tests queued would otherwise write after the deletion.
  await pingFunctions(addresses);

  const projectPath = `emulator/v1/projects/${addresses.projectId}`;
  const urls = [
    `${getServiceUrl(addresses, 'firestore')}/${projectPath}/databases/(default)/documents`,
    `${getServiceUrl(addresses, 'auth')}/${projectPath}/accounts`,
    `${getServiceUrl(addresses, 'mailInbox')}/api/email/all`,
  ];
  for (const url of urls) {
    await readSuccessBody(await fetch(url, { method: 'DELETE' }));
  }
}
