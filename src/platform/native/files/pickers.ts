import { MAX_FILE_SIZE_BYTES } from '@footing/domain/limits';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type CameraOptions,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { FilePickers, PickedFile } from '../../files';
import { requireDiskSpace, throwFileError } from './diskSpace';
import { getFileSize, moveFile } from './fileSystem';
import { toFilePath, toFileUri } from './fileUris';
import { createTemporaryPath, removeImagePickerFiles } from './temporaryFiles';

const DEFAULT_FILE_NAME = 'file';

// 2,400 pixels along a letter page is about 200 dpi, which keeps small print legible.
const CAMERA_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.7,
  presentationStyle: 'fullScreen',
};

// A quality below 1 makes the library re-encode: it drops the location metadata, and on iOS converts HEIC
// to the JPEG that the file name claims. Only the width is limited, so that a long screenshot stays legible.
const PHOTO_LIBRARY_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: 3000,
  maxHeight: 30_000,
  quality: 0.8,
};

/** The picker libraries never remove their copies, so each one moves into the app's temporary directory. */
async function toPickedFile(pickerUri: string, fileName: string): Promise<PickedFile> {
  const path = await createTemporaryPath(fileName);
  await moveFile(toFilePath(pickerUri), path);
  return { uri: toFileUri(path), fileName, sizeBytes: await getFileSize(path) };
}

/** Never rejects. On iOS, the library returns a URI also for a photo that it could not load or write. */
async function importPhoto({ uri = '', fileName }: Asset): Promise<PickedFile> {
  const photoName = fileName ?? DEFAULT_FILE_NAME;
  try {
    return await toPickedFile(uri, photoName).catch(throwFileError);
  } catch (error) {
    return { uri, fileName: photoName, sizeBytes: 0, copyError: error };
  }
}

async function importPhotos({
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): Promise<PickedFile[]> {
  if (errorCode) {
    throw new Error(`Image picker failed with errorCode=${errorCode}, errorMessage=${errorMessage}`);
  }
  const photos = await Promise.all(assets.map(importPhoto));
  // The next pick or the end of the session retries a failure.
  await removeImagePickerFiles().catch(() => {});
  return photos;
}

async function capturePhoto(): Promise<PickedFile[]> {
  // The user would otherwise take a photo that cannot be saved.
  await requireDiskSpace();
  return importPhotos(await launchCamera(CAMERA_OPTIONS));
}

async function copyFromProvider(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: DEFAULT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed with copyError=${copy.copyError}`);
  }
  return copy.localUri;
}

/** Never rejects, so that one file cannot fail the whole pick. */
async function importDocument({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
  const fileName = name ?? DEFAULT_FILE_NAME;
  // The caller refuses this file by its size, and copying could first download gigabytes from a provider.
  if (size !== null && size > MAX_FILE_SIZE_BYTES) {
    return { uri, fileName, sizeBytes: size };
  }

  try {
    return await toPickedFile(await copyFromProvider(uri).catch(throwFileError), fileName);
  } catch (error) {
    // On Android, copying an empty file is an error. The caller refuses that file by its size.
    return { uri, fileName, sizeBytes: size ?? 0, copyError: size === 0 ? undefined : error };
  }
}

async function pickFiles({ allowMultiple }: { allowMultiple: boolean }): Promise<PickedFile[]> {
  try {
    const documents = await pick({ mode: 'import', allowMultiSelection: allowMultiple });
    return await Promise.all(documents.map(importDocument));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

export const pickers: FilePickers = {
  capturePhoto,
  pickPhotos: async selectionLimit =>
    importPhotos(await launchImageLibrary({ ...PHOTO_LIBRARY_OPTIONS, selectionLimit })),
  pickFiles,
};
