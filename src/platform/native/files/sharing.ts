import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Sharing } from '../../files';
import { toFilePath, toFileUri } from './fileUris';
import { createTemporaryPath } from './temporaryFiles';

export const sharing: Sharing = {
  async shareFile({ uri, fileName, mimeType }) {
    // The recipient sees the name on disk, and on Android may read the file after the sheet has closed.
    const sharedPath = await createTemporaryPath(fileName);
    await BlobUtil.fs.cp(toFilePath(uri), sharedPath);
    await Share.open({ url: toFileUri(sharedPath), type: mimeType, failOnCancel: false });
  },
};
