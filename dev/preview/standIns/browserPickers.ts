import type { FilePickers, PickedFile } from '../../../src/platform/files';
import { createTemporaryFile } from './browserFiles';

function toPickedFile(file: File): PickedFile {
  return { uri: createTemporaryFile(file), fileName: file.name, sizeBytes: file.size };
}

function openFileDialog(options: { accept: string; multiple: boolean }): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<PickedFile[]>(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export const browserPickers: FilePickers = {
  capturePhoto: () => openFileDialog({ accept: 'image/jpeg', multiple: false }),
  async pickPhotos(selectionLimit) {
    const files = await openFileDialog({ accept: 'image/*', multiple: selectionLimit > 1 });
    return files.slice(0, selectionLimit);
  },
  pickFiles: ({ allowMultiple }) => openFileDialog({ accept: '', multiple: allowMultiple }),
};
