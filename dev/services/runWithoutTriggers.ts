import { getServiceUrl, type ServiceAddresses } from './ServiceAddresses';

async function callHub(addresses: ServiceAddresses, path: string): Promise<void> {
  // Generating a large seed blocks the event loop for longer than the hub keeps an idle connection open.
  const headers = { Connection: 'close' };
  const response = await fetch(`${getServiceUrl(addresses, 'hub')}${path}`, { method: 'PUT', headers });
  if (!response.ok) {
    throw new Error(`The Emulator Hub answered path=${path} with status=${response.status}`);
  }
}

/** For bulk data, where a trigger would recount the summaries for each record. */
export async function runWithoutTriggers<Result>(
  addresses: ServiceAddresses,
  task: () => Promise<Result>,
): Promise<Result> {
  await callHub(addresses, '/functions/disableBackgroundTriggers');
  try {
    return await task();
  } finally {
    await callHub(addresses, '/functions/enableBackgroundTriggers');
  }
}
