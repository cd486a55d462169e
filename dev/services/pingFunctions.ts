import { getFunctionUrl, type ServiceAddresses } from './ServiceAddresses';

/** Resolves whether a callable answers. The single worker first runs every call and trigger in its queue. */
export async function pingFunctions(addresses: ServiceAddresses): Promise<boolean> {
  const response = await fetch(getFunctionUrl(addresses, 'getServerTime'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  return (await response.text()).includes('UNAUTHENTICATED');
}
