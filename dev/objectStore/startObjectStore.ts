import { createServer, type ServerResponse } from 'node:http';
import { listenOnPort, type RunningServer } from '../services/listenOnPort';
import { DiskStorage } from './DiskStorage';
import { handleRequest } from './handleRequest';
import { S3Error } from './S3Error';
import { verifySignature, type Credentials } from './verifySignature';

export interface ObjectStoreOptions extends Credentials {
  port: number;
  directory: string;
}

function allowCrossOriginRequests(response: ServerResponse): void {
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Allow-Methods', 'GET, PUT');
  response.setHeader('Access-Control-Allow-Headers', '*');
}

function sendError(response: ServerResponse, error: unknown): void {
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const { status, code } = error instanceof S3Error ? error : new S3Error(500, 'InternalError');
  response.writeHead(status, { 'Content-Type': 'application/xml' });
  response.end(`<Error><Code>${code}</Code></Error>`);
}

/** Serves the part of the S3 protocol that the functions use, with presigned URLs and any bucket name. */
export async function startObjectStore({
  port,
  directory,
  ...credentials
}: ObjectStoreOptions): Promise<RunningServer> {
  const storage = await DiskStorage.open(directory);
  const server = createServer(async (request, response) => {
    allowCrossOriginRequests(response);
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    try {
      const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
      await verifySignature(request, url, credentials);
      await handleRequest({ request, response, url, storage });
    } catch (error) {
      sendError(response, error);
    }
  });
  return listenOnPort(server, port);
}
