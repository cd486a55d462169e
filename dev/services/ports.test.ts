import { once } from 'node:events';
import { createServer } from 'node:net';
import { findFreeAddresses, findFreePort, requireFreePorts } from './ports';
import { LOOPBACK_HOST } from './ServiceAddresses';

describe('findFreeAddresses', () => {
  it('gives every service a different port', async () => {
    const ports = Object.values((await findFreeAddresses()).ports);

    expect(new Set(ports).size).toBe(ports.length);
  });
});

describe('requireFreePorts', () => {
  it('names a busy port and its service', async () => {
    const port = await findFreePort();
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening');

    const check = requireFreePorts({ firestore: port }).finally(() => server.close());

    await expect(check).rejects.toThrow(`port=${port} of service=firestore is in use`);
  });
});
