import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { DiskStorage, PartEntry } from './DiskStorage';
import { S3Error } from './S3Error';

interface RequestContext {
  request: IncomingMessage;
  response: ServerResponse;
  /** Its path, `/bucket/key`, is the storage key. */
  url: URL;
  storage: DiskStorage;
}

function sendXml(response: ServerResponse, rootName: string, content: string): void {
  response.writeHead(200, { 'Content-Type': 'application/xml' });
  response.end(`<${rootName}>${content}</${rootName}>`);
}

function formatEtag(partNumber: number): string {
  return `"part-${partNumber}"`;
}

function formatPart({ partNumber, sizeBytes }: PartEntry): string {
  return `<Part><PartNumber>${partNumber}</PartNumber><ETag>${formatEtag(partNumber)}</ETag><Size>${sizeBytes}</Size></Part>`;
}

async function handleMultipartRequest(
  { request, response, url, storage }: RequestContext,
  uploadId: string,
): Promise<void> {
  const key = url.pathname;
  switch (request.method) {
    case 'PUT': {
      const partNumber = Number(url.searchParams.get('partNumber'));
      await storage.writePart(key, uploadId, partNumber, request);
      response.writeHead(200, { ETag: formatEtag(partNumber) }).end();
      return;
    }
    case 'GET':
      sendXml(response, 'ListPartsResult', (await storage.listParts(key, uploadId)).map(formatPart).join(''));
      return;
    case 'POST': {
      const matches = (await text(request)).matchAll(/<PartNumber>(\d+)<\/PartNumber>/g);
      const partNumbers = Array.from(matches, match => Number(match[1]));
      await storage.completeUpload(key, uploadId, partNumbers);
      sendXml(response, 'CompleteMultipartUploadResult', '');
      return;
    }
    case 'DELETE':
      await storage.deleteUpload(key, uploadId);
      response.writeHead(204).end();
      return;
    default:
      throw new S3Error(405, 'MethodNotAllowed');
  }
}

async function handleObjectRequest({ request, response, url, storage }: RequestContext): Promise<void> {
  const key = url.pathname;
  switch (request.method) {
    case 'POST': {
      const uploadId = await storage.createUpload(key);
      sendXml(response, 'InitiateMultipartUploadResult', `<UploadId>${uploadId}</UploadId>`);
      return;
    }
    case 'PUT':
      await storage.writeObject(key, request);
      response.writeHead(200).end();
      return;
    case 'HEAD':
      response.writeHead(200, { 'Content-Length': await storage.getObjectSize(key) }).end();
      return;
    case 'GET':
      response.writeHead(200, { 'Content-Length': await storage.getObjectSize(key) });
      await pipeline(storage.readObject(key), response);
      return;
    case 'DELETE':
      await storage.deleteObject(key);
      response.writeHead(204).end();
      return;
    default:
      throw new S3Error(405, 'MethodNotAllowed');
  }
}

export function handleRequest(context: RequestContext): Promise<void> {
  const uploadId = context.url.searchParams.get('uploadId');
  return uploadId === null ? handleObjectRequest(context) : handleMultipartRequest(context, uploadId);
}
