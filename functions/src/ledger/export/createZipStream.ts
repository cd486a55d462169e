export interface ZipEntry {
  path: string;
  /** Called when the previous entry has been consumed, so one source is open at a time. */
  openContent: () => Promise<AsyncIterable<Uint8Array> | Iterable<Uint8Array>>;
}

/** Yields the archive's bytes. It reads the next chunk of a source only when the consumer asks for more. */
export async function* createZipStream(entries: ZipEntry[]): AsyncGenerator<Uint8Array> {
  const { Zip, ZipDeflate } = await import('fflate');
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });
  for (const entry of entries) {
    // PDFs and images are compressed already. Some readers refuse a streamed entry that is merely stored.
    const file = new ZipDeflate(entry.path, { level: 0 });
    zip.add(file);
    for await (const chunk of await entry.openContent()) {
      file.push(chunk);
      yield* outputChunks.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* outputChunks;
}
