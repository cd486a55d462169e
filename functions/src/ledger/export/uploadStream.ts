import { PART_SIZE_BYTES, type ObjectStore, type StoredPart } from '../../objectStore/ObjectStore';

/** Some stores require every part but the last to have the same size. */
async function* splitIntoParts(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let pendingChunks: Uint8Array[] = [];
  let pendingSizeBytes = 0;
  for await (const chunk of chunks) {
    pendingChunks.push(chunk);
    pendingSizeBytes += chunk.length;
    while (pendingSizeBytes > PART_SIZE_BYTES) {
      const bytes = Buffer.concat(pendingChunks);
      yield bytes.subarray(0, PART_SIZE_BYTES);
      pendingChunks = [bytes.subarray(PART_SIZE_BYTES)];
      pendingSizeBytes -= PART_SIZE_BYTES;
    }
  }
  yield Buffer.concat(pendingChunks);
}

/** Stores a stream of unknown length while holding about one part in memory. */
export async function uploadStream(
  objectStore: ObjectStore,
  key: string,
  contentType: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  const upload = await objectStore.createMultipartUpload(key, contentType);
  try {
    const parts: StoredPart[] = [];
    for await (const content of splitIntoParts(chunks)) {
      parts.push(await objectStore.putPart(upload, parts.length + 1, content));
    }
    await objectStore.completeMultipartUpload(upload, parts);
  } catch (error) {
    await objectStore.abortMultipartUpload(upload);
    throw error;
  }
}
