import Share from 'react-native-share';
import type { Sharing } from '../../files';
import { copyToPath } from './copyToPath';
import { toFileUri } from './fileUris';
import { createTemporaryPath } from './temporaryFiles';

export const sharing: Sharing = {
  async shareFile({ uri, fileName, mimeType }) {
    // The recipient sees the name on disk, and on Android may read the file after the sheet has closed.
    const sharedPath = await createTemporaryPath(fileName);
    await copyToPath(uri, sharedPath);
    await Share.open({ url: toFileUri(sharedPath), type: mimeType, failOnCancel: false });
  },
};
