import { HttpsError } from 'firebase-functions/v2/https';
import { SerialQueue } from '../../../src/sync/SerialQueue';
import { runCallable } from '../../support/runCallable';

/** Overlapping transactions deadlock in the Firestore emulator for seconds, so calls run one at a time. */
const callQueue = new SerialQueue();

function readUserId(headers: Headers): string | null {
  const encodedClaims = headers.get('Authorization')?.split('.')[1];
  return encodedClaims ? JSON.parse(Buffer.from(encodedClaims, 'base64url').toString()).sub : null;
}

/** Answers a request of the Functions SDK with the result of the deployed handler. */
export async function serveCallable(url: string, headers: Headers, body: string): Promise<Response> {
  const name = url.slice(url.lastIndexOf('/') + 1);
  try {
    const result = await callQueue.runTask(() =>
      runCallable(name, readUserId(headers), JSON.parse(body).data),
    );
    return Response.json({ result });
  } catch (error) {
    if (error instanceof HttpsError) {
      return Response.json({ error }, { status: error.httpErrorCode.status });
    }
    throw error;
  }
}
