import type { IncomingMessage } from 'node:http';
import { AwsV4Signer } from 'aws4fetch';
import { parseISO } from 'date-fns/parseISO';
import { S3Error } from './S3Error';

export interface Credentials {
  accessKeyId: string;
  secretAccessKey: string;
}

/** Signs the received request again and compares the result with the URL's signature. */
export async function verifySignature(
  request: IncomingMessage,
  url: URL,
  credentials: Credentials,
): Promise<void> {
  const getParameter = (name: string): string => url.searchParams.get(`X-Amz-${name}`) ?? '';
  const unsignedUrl = new URL(url);
  unsignedUrl.searchParams.delete('X-Amz-Signature');
  const headerNames = getParameter('SignedHeaders').split(';').filter(Boolean);
  const [, , region] = getParameter('Credential').split('/');

  const signer = new AwsV4Signer({
    ...credentials,
    url: unsignedUrl.toString(),
    method: request.method,
    headers: Object.fromEntries(headerNames.map(name => [name, String(request.headers[name])])),
    service: 's3',
    region,
    datetime: getParameter('Date'),
    signQuery: true,
    allHeaders: true,
  });
  if ((await signer.signature()) !== getParameter('Signature')) {
    throw new S3Error(403, 'SignatureDoesNotMatch');
  }

  const expiresAt = parseISO(getParameter('Date')).getTime() + Number(getParameter('Expires')) * 1000;
  if (Date.now() > expiresAt) {
    throw new S3Error(403, 'AccessDenied');
  }
}
