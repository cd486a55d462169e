import { screen } from '@testing-library/react-native';
import type { Document } from '@footing/domain/documents/types';
import type { PickerSource } from '../../dev/standIns/FakePickers';
import { pressButton } from './interactions';
import { generatePdf, queryRecords, waitUntil, type SeededCompany } from './server';
import type { TestDevice } from './TestDevice';

const SOURCE_LABELS = { camera: 'Camera scan', photos: 'Photo library', files: 'Files' };

export async function queueFile(device: TestDevice, source: PickerSource, fileName: string, content: Buffer) {
  const pickedFile = await device.createPickedFile(fileName, content);
  device.pickers.queueResult(source, [pickedFile]);
  return pickedFile;
}

/** Picks one file from the source tiles or the open source sheet. The default is a new PDF from Files. */
export async function pickFile(
  device: TestDevice,
  fileName: string,
  content?: Buffer,
  source: PickerSource = 'files',
) {
  const pickedFile = await queueFile(device, source, fileName, content ?? (await generatePdf()));
  await pressButton(SOURCE_LABELS[source]);
  return pickedFile;
}

/** Sends one bill from Home, and leaves the screen that shows its progress open. */
export async function uploadBill(device: TestDevice, fileName: string, content?: Buffer) {
  await pressButton('Upload bill');
  const pickedFile = await pickFile(device, fileName, content);
  await screen.findByText(fileName);
  await pressButton('Upload bill');
  await screen.findByText('Done');
  return pickedFile;
}

/** Resolves the company's documents that have `fields` on the server, once there are `count` of them. */
export function waitForDocuments({ company }: SeededCompany, fields: Partial<Document>, count = 1) {
  return waitUntil(async () => {
    const documents = await queryRecords('documents', { companyId: company.id, ...fields });
    return documents.length === count && documents;
  });
}

export async function waitForEmptyOutbox(device: TestDevice) {
  await waitUntil(async () => !(await device.storage.getAllKeys()).some(key => key.includes('/outbox/')));
}
