import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { DiskFullError } from '../../src/platform/DiskFullError';
import type { ByteRange, LocalFiles, RangeUpload } from '../../src/platform/files';

/** LocalFiles for Node, on a real directory and with real HTTP. */
export class DiskLocalFiles implements LocalFiles {
  /** While true, every write is rejected. */
  isFull = false;
  private downloadController = new AbortController();

  constructor(
    private rootDirectory: string,
    private readonly isNetworkReachable: () => boolean = () => true,
  ) {}

  /** Moves the files to a sibling directory, as an iOS app update does. Earlier URIs stop working. */
  async moveRoot(): Promise<void> {
    const newRootDirectory = `${this.rootDirectory}-moved`;
    await fs.mkdir(this.rootDirectory, { recursive: true });
    await fs.rename(this.rootDirectory, newRootDirectory);
    this.rootDirectory = newRootDirectory;
  }

  getUri(relativePath: string): string {
    return pathToFileURL(this.resolvePath(relativePath)).href;
  }

  async hasFile(relativePath: string): Promise<boolean> {
    return existsSync(this.resolvePath(relativePath));
  }

  async listDirectory(relativePath: string): Promise<string[]> {
    const directory = this.resolvePath(relativePath);
    return existsSync(directory) ? Array.from(await fs.readdir(directory)) : [];
  }

  async removePath(relativePath: string): Promise<void> {
    await fs.rm(this.resolvePath(relativePath), { recursive: true, force: true });
  }

  /** A picked file belongs to the test that created it, so there is nothing to remove. */
  async removeTemporaryFiles(): Promise<void> {}

  async copyFile(sourceUri: string, relativePath: string): Promise<void> {
    await fs.copyFile(fileURLToPath(sourceUri), await this.prepareWrite(relativePath));
  }

  async appendFile(sourceUri: string, relativePath: string): Promise<void> {
    await fs.appendFile(await this.prepareWrite(relativePath), await this.readContent(sourceUri));
  }

  async appendText(text: string, relativePath: string): Promise<void> {
    await fs.appendFile(await this.prepareWrite(relativePath), text);
  }

  async downloadFile(url: string, relativePath: string): Promise<{ status: number }> {
    const response = await this.sendRequest(url, { signal: this.downloadController.signal });
    const content = new Uint8Array(await response.arrayBuffer());
    if (response.ok) {
      await fs.writeFile(await this.prepareWrite(relativePath), content);
    }
    return { status: response.status };
  }

  async cancelDownloads(): Promise<void> {
    this.downloadController.abort();
    this.downloadController = new AbortController();
  }

  async getSizeBytes(uri: string): Promise<number> {
    return (await fs.stat(fileURLToPath(uri))).size;
  }

  /** Returns the whole file, for assertions. */
  readContent(uri: string): Promise<Buffer> {
    return fs.readFile(fileURLToPath(uri));
  }

  async readBytes(uri: string, { start, end }: ByteRange): Promise<Uint8Array<ArrayBuffer>> {
    if (end <= start) {
      return new Uint8Array();
    }
    return new Uint8Array(await buffer(createReadStream(fileURLToPath(uri), { start, end: end - 1 })));
  }

  async readBase64(uri: string): Promise<string> {
    return (await this.readContent(uri)).toString('base64');
  }

  async computeSha256(uri: string): Promise<string> {
    const content = await this.readContent(uri);
    return createHash('sha256').update(content).digest('hex');
  }

  async uploadRange({ uri, range, url, onProgress }: RangeUpload): Promise<{ status: number }> {
    const body = await this.readBytes(uri, range);
    const response = await this.sendRequest(url, { method: 'PUT', body });
    await response.body?.cancel();
    onProgress(body.length);
    return { status: response.status };
  }

  private resolvePath(relativePath: string): string {
    return path.join(this.rootDirectory, relativePath);
  }

  private async prepareWrite(relativePath: string): Promise<string> {
    if (this.isFull) {
      throw new DiskFullError(`No space is left for relativePath=${relativePath}`);
    }
    const filePath = this.resolvePath(relativePath);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    return filePath;
  }

  private async sendRequest(url: string, options?: RequestInit): Promise<Response> {
    if (!this.isNetworkReachable()) {
      throw new Error(`host=${new URL(url).host} is unreachable`);
    }
    return fetch(url, options);
  }
}
