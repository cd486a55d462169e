import BlobUtil, {
  type FetchBlobResponse,
  type ReactNativeBlobUtilResponseInfo,
  type StatefulPromise,
} from 'react-native-blob-util';
import type { RangeUpload } from '../../files';
import { moveFile, requireFileSize } from './fileSystem';
import { toFilePath } from './fileUris';
import { withTemporaryPath } from './temporaryFiles';

export const STALL_TIMEOUT_MS = 60_000;

const runningDownloads = new Map<AbortController, Promise<unknown>>();

/** blob-util's own `timeout` does not cover a stalled download or request body on Android. */
async function waitForResponse(
  request: StatefulPromise<FetchBlobResponse>,
  onUploadProgress?: (sentBytes: number) => void,
): Promise<ReactNativeBlobUtilResponseInfo> {
  let stallTimer = setTimeout(() => request.cancel(), STALL_TIMEOUT_MS);

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => request.cancel(), STALL_TIMEOUT_MS);
  }

  try {
    const response = await request.progress(restartStallTimer).uploadProgress(sentBytes => {
      restartStallTimer();
      onUploadProgress?.(sentBytes);
    });
    return response.info();
  } finally {
    clearTimeout(stallTimer);
  }
}

export function uploadRange({ uri, range, url, onProgress }: RangeUpload): Promise<{ status: number }> {
  // Even a whole file is sliced: on iOS, blob-util parses the body's path as a URL, which fails on a space.
  return withTemporaryPath(async slicePath => {
    await BlobUtil.fs.slice(toFilePath(uri), slicePath, range.start, range.end);
    await requireFileSize(slicePath, range.end - range.start);
    const headers = { 'Content-Type': 'application/octet-stream' };
    const request = BlobUtil.fetch('PUT', url, headers, BlobUtil.wrap(slicePath));
    const { status } = await waitForResponse(request, onProgress);
    return { status };
  });
}

function runDownload(url: string, targetPath: string, signal: AbortSignal): Promise<{ status: number }> {
  // blob-util also writes error responses and partial bodies to `path`.
  return withTemporaryPath(async responsePath => {
    if (signal.aborted) {
      throw new Error(`The download to targetPath=${targetPath} was canceled`);
    }
    // Without `no-store`, iOS keeps a copy in its URL cache, which outlives a sign-out.
    const request = BlobUtil.config({ path: responsePath }).fetch('GET', url, {
      'Cache-Control': 'no-store',
      // The Content-Length of a compressed response would not be the size of the file.
      'Accept-Encoding': 'identity',
    });
    signal.addEventListener('abort', () => request.cancel());
    const { status, headers } = await waitForResponse(request);
    if (status >= 200 && status < 300) {
      const contentLength = new Headers(headers).get('Content-Length');
      if (contentLength !== null) {
        await requireFileSize(responsePath, Number(contentLength));
      }
      await moveFile(responsePath, targetPath);
    }
    return { status };
  });
}

export function downloadToPath(url: string, targetPath: string): Promise<{ status: number }> {
  const controller = new AbortController();
  const download = runDownload(url, targetPath, controller.signal);
  runningDownloads.set(controller, download);
  return download.finally(() => runningDownloads.delete(controller));
}

export async function cancelDownloads(): Promise<void> {
  for (const controller of runningDownloads.keys()) {
    controller.abort();
  }
  // A download that already has its response still moves the file to its target.
  await Promise.allSettled([...runningDownloads.values()]);
}
