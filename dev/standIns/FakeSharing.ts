import type { Sharing } from '../../src/platform/files';

type SharedFile = Parameters<Sharing['shareFile']>[0];

export class FakeSharing implements Sharing {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
