import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { canEditDocument } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';
import { PART_SIZE_BYTES } from '../../../functions/src/objectStore/ObjectStore';
import { buildUploadMutations } from '../../../src/sync/uploads/buildUploadMutations';
import { stageFiles, type StagedFile } from '../../../src/sync/uploads/stageFiles';
import { drawPercentChance } from '../randomChoices';
import { enqueueWith, pickRecord, type Operation, type OperationContext } from './Operation';

const MULTIPART_PERCENTAGE = 3;

/** The bytes follow from the name and size, so the expected hash does not depend on the app's own. */
export function buildFileContent({ fileName, sizeBytes }: Pick<Document, 'fileName' | 'sizeBytes'>): Buffer {
  return Buffer.alloc(sizeBytes, `%PDF-1.7 ${fileName}\n`);
}

/** Picks a file and deletes the picker's copy. Resolves undefined when the phone is full. */
export async function stageRandomFile({
  device,
  random,
  text,
}: OperationContext): Promise<StagedFile | undefined> {
  const fileName = `${text}.pdf`;
  const isMultipart = drawPercentChance(random, MULTIPART_PERCENTAGE);
  const sizeBytes = random.getInteger(100, 20_000) + (isMultipart ? PART_SIZE_BYTES : 0);
  const pickedPath = path.join(device.temporaryDirectory, fileName);
  await writeFile(pickedPath, buildFileContent({ fileName, sizeBytes }));
  const { files } = await stageFiles(
    { localFiles: device.localFiles, userId: device.user.id },
    [{ uri: pathToFileURL(pickedPath).href, fileName, sizeBytes }],
    1,
  );
  await rm(pickedPath);
  return files[0];
}

function pickOwnDocument(context: OperationContext): Document | undefined {
  return pickRecord(context, 'documents', document => canEditDocument(document, context.device.user.id));
}

export const documentOperations: Operation[] = [
  {
    name: 'uploadDocument',
    weight: 2,
    runOperation: enqueueWith(async context => {
      const links = context.random.pickItem([
        {},
        { todoId: pickRecord(context, 'todos')?.id },
        { transactionId: pickRecord(context, 'transactions')?.id },
      ]);
      const file = await stageRandomFile(context);
      return file && buildUploadMutations(file, { kind: 'receipt', links });
    }),
  },
  {
    name: 'editDocument',
    weight: 4,
    runOperation: enqueueWith(context => {
      const document = pickOwnDocument(context);
      const fields = { note: context.text };
      return document && [{ type: 'updateDocument', payload: { documentId: document.id, fields } }];
    }),
  },
  {
    name: 'deleteDocument',
    weight: 1,
    runOperation: enqueueWith(context => {
      const document = pickOwnDocument(context);
      return (
        document && [
          { type: 'deleteDocument', payload: { documentId: document.id, fileName: document.fileName } },
        ]
      );
    }),
  },
  {
    name: 'processDocument',
    weight: 3,
    role: 'accountant',
    runOperation: enqueueWith(context => {
      const document = pickRecord(context, 'documents', ({ status }) => status === 'uploaded');
      return (
        document && [
          { type: 'setDocumentsProcessed', payload: { documentIds: [document.id], isProcessed: true } },
        ]
      );
    }),
  },
];
