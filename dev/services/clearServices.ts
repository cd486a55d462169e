import { pingFunctions } from './pingFunctions';
import { getServiceUrl, type ServiceAddresses } from './ServiceAddresses';
import { waitUntil } from './waitUntil';

const LOCK_TIMEOUT_STATUS = 409;
const CANCELLED_STATUS = 499;
/** Long enough for the locks of an abandoned transaction to expire. */
const DELETION_TIMEOUT_MS = 120_000;

/** Resolves false when the request must be repeated: the Firestore emulator occasionally aborts it. */
async function sendDeletion(url: string): Promise<boolean> {
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok && ![LOCK_TIMEOUT_STATUS, CANCELLED_STATUS].includes(response.status)) {
    throw new Error(`DELETE of url=${url} failed with status=${response.status}`);
  }
  return response.ok;
}

/** Deletes every document, Auth user and mail. */
export async function clearServices(addresses: ServiceAddresses): Promise<void> {
  // Queued triggers would otherwise write after the deletion.
  await pingFunctions(addresses);

  const projectPath = `emulator/v1/projects/${addresses.projectId}`;
  const urls = [
    `${getServiceUrl(addresses, 'firestore')}/${projectPath}/databases/(default)/documents`,
    `${getServiceUrl(addresses, 'auth')}/${projectPath}/accounts`,
    `${getServiceUrl(addresses, 'mailInbox')}/api/email/all`,
  ];
  for (const url of urls) {
    await waitUntil(() => sendDeletion(url), {
      timeoutMs: DELETION_TIMEOUT_MS,
      description: `DELETE of url=${url}`,
    });
  }
}
