import { Readable } from 'node:stream';
import { AwsV4Signer } from 'aws4fetch';
import type { MultipartUpload, ObjectStore, StoredPart } from './ObjectStore';
import { readXmlValues } from './readXmlValues';

const URL_LIFETIME_SECONDS = 15 * 60;
// All part URLs of a file are signed at once, so they must outlast a 25 MB upload on a slow connection.
const PART_URL_LIFETIME_SECONDS = 60 * 60;
const REQUEST_TIMEOUT_MS = 120_000;

export interface S3Config {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface S3Request {
  method: 'GET' | 'HEAD' | 'PUT' | 'POST' | 'DELETE';
  key: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: Uint8Array | string;
  /** Returns a 404 response instead of throwing. */
  allowsNotFound?: boolean;
}

/** Speaks the S3 protocol, with path-style URLs, to any compatible server. */
export class S3ObjectStore implements ObjectStore {
  constructor(private readonly config: S3Config) {}

  async createMultipartUpload(key: string, contentType: string): Promise<MultipartUpload> {
    const response = await this.sendRequest({
      method: 'POST',
      key,
      query: { uploads: '' },
      headers: { 'Content-Type': contentType },
    });
    const [uploadId] = await readXmlValues(await response.text(), 'UploadId');
    if (!uploadId) {
      throw new Error(`CreateMultipartUpload returned no UploadId for key=${key}`);
    }
    return { key, uploadId };
  }

  signPartUrl({ key, uploadId }: MultipartUpload, partNumber: number, sizeBytes: number): Promise<string> {
    const query = { uploadId, partNumber: `${partNumber}` };
    const headers = { 'Content-Length': `${sizeBytes}` };
    return this.signUrl({ method: 'PUT', key, query, headers }, PART_URL_LIFETIME_SECONDS);
  }

  async putPart(
    { key, uploadId }: MultipartUpload,
    partNumber: number,
    body: Uint8Array,
  ): Promise<StoredPart> {
    const query = { uploadId, partNumber: `${partNumber}` };
    const response = await this.sendRequest({ method: 'PUT', key, query, body });
    return { partNumber, sizeBytes: body.byteLength, etag: response.headers.get('ETag') ?? '' };
  }

  async listParts({ key, uploadId }: MultipartUpload): Promise<StoredPart[]> {
    const response = await this.sendRequest({
      method: 'GET',
      key,
      query: { uploadId },
      allowsNotFound: true,
    });
    const xml = await response.text();
    const partNumbers = await readXmlValues(xml, 'PartNumber');
    const sizes = await readXmlValues(xml, 'Size');
    const etags = await readXmlValues(xml, 'ETag');
    return etags.map((etag, index) => ({
      partNumber: Number(partNumbers[index]),
      sizeBytes: Number(sizes[index]),
      etag,
    }));
  }

  async completeMultipartUpload({ key, uploadId }: MultipartUpload, parts: StoredPart[]): Promise<void> {
    const partElements = parts.map(
      ({ partNumber, etag }) => `<Part><PartNumber>${partNumber}</PartNumber><ETag>${etag}</ETag></Part>`,
    );
    const response = await this.sendRequest({
      method: 'POST',
      key,
      query: { uploadId },
      headers: { 'Content-Type': 'application/xml' },
      body: `<CompleteMultipartUpload>${partElements.join('')}</CompleteMultipartUpload>`,
    });
    // S3 sends the status line before it joins the parts, so a 200 response can hold an error.
    const [errorCode] = await readXmlValues(await response.text(), 'Code');
    if (errorCode) {
      throw new Error(`CompleteMultipartUpload failed for key=${key} with code=${errorCode}`);
    }
  }

  async abortMultipartUpload({ key, uploadId }: MultipartUpload): Promise<void> {
    await this.sendRequest({ method: 'DELETE', key, query: { uploadId }, allowsNotFound: true });
  }

  async hasObject(key: string): Promise<boolean> {
    return (await this.sendRequest({ method: 'HEAD', key, allowsNotFound: true })).ok;
  }

  async readObject(key: string): Promise<Readable> {
    const { body } = await this.sendRequest({ method: 'GET', key });
    return Readable.from(body ?? [], { objectMode: false });
  }

  async putObject(key: string, body: Uint8Array, contentType: string): Promise<void> {
    await this.sendRequest({ method: 'PUT', key, headers: { 'Content-Type': contentType }, body });
  }

  async deleteObject(key: string): Promise<void> {
    await this.sendRequest({ method: 'DELETE', key, allowsNotFound: true });
  }

  signDownloadUrl(key: string): Promise<string> {
    return this.signUrl({ method: 'GET', key }, URL_LIFETIME_SECONDS);
  }

  private async signUrl(
    { method, key, query, headers }: S3Request,
    lifetimeSeconds: number,
  ): Promise<string> {
    const { endpoint, bucket, ...credentials } = this.config;
    const path = [bucket, ...key.split('/')].map(encodeURIComponent).join('/');
    const parameters = new URLSearchParams({ ...query, 'X-Amz-Expires': `${lifetimeSeconds}` });
    const signer = new AwsV4Signer({
      ...credentials,
      url: `${endpoint.replace(/\/+$/, '')}/${path}?${parameters}`,
      method,
      headers,
      service: 's3',
      signQuery: true,
      allHeaders: true,
    });
    return (await signer.sign()).url.toString();
  }

  private async sendRequest(request: S3Request): Promise<Response> {
    const { method, key, headers, body, allowsNotFound = false } = request;
    const response = await fetch(await this.signUrl(request, URL_LIFETIME_SECONDS), {
      method,
      headers,
      body: body as RequestInit['body'],
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok || (allowsNotFound && response.status === 404)) {
      return response;
    }
    const [code] = await readXmlValues(await response.text(), 'Code');
    throw new Error(`Object store ${method} of key=${key} returned status=${response.status}, code=${code}`);
  }
}
