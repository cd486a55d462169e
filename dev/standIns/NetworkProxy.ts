import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '../services/ServiceAddresses';

/** Stands in for one phone's network: it forwards TCP connections to local ports, and can drop them all. */
export class NetworkProxy {
  private isForwarding = true;
  private readonly servers: Server[] = [];
  private readonly clientSockets = new Set<Socket>();

  /** Returns a new local port that leads to `targetPort`. */
  async forwardPort(targetPort: number): Promise<number> {
    const server = createServer({ noDelay: true }, socket => this.forwardConnection(socket, targetPort));
    this.servers.push(server);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return (server.address() as AddressInfo).port;
  }

  isReachable(): boolean {
    return this.isForwarding;
  }

  setReachable(isReachable: boolean): void {
    this.isForwarding = isReachable;
    if (!isReachable) {
      this.dropConnections();
    }
  }

  dropConnections(): void {
    this.clientSockets.forEach(socket => socket.destroy());
  }

  closePorts(): void {
    this.setReachable(false);
    this.servers.forEach(server => server.close());
  }

  private forwardConnection(clientSocket: Socket, targetPort: number): void {
    if (!this.isForwarding) {
      clientSocket.resetAndDestroy();
      return;
    }
    const targetSocket = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    this.clientSockets.add(clientSocket);
    // The pipeline destroys both sockets when either fails, which is how each peer learns of it.
    pipeline(clientSocket, targetSocket, clientSocket, () => this.clientSockets.delete(clientSocket));
  }
}
