import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isStored } from '@footing/domain/documents/permissions';
import { readStoredFile } from '../../support/files';
import { buildFileContent } from '../operations/documentOperations';
import type { CompanySnapshot } from './CompanySnapshot';

function computeSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** The picked file, the Document and the stored object have one hash. */
export async function checkFileHashes(server: CompanySnapshot): Promise<string[]> {
  const violations: string[] = [];
  for (const document of server.listRecords('documents').filter(isStored)) {
    const expectedHash = computeSha256(buildFileContent(document));
    const objectHash = computeSha256(await readStoredFile(document.fileKey));
    if (objectHash !== expectedHash || document.sha256 !== expectedHash) {
      violations.push(
        `documentId=${document.id} has sha256=${document.sha256}, objectHash=${objectHash} and expectedHash=${expectedHash}`,
      );
    }
  }
  return violations;
}

/** A transaction lists exactly the documents that link to it. */
export function checkReceiptLinks(server: CompanySnapshot): string[] {
  return server.listRecords('transactions').flatMap(({ id, receiptIds }) => {
    const documents = server.listRecords('documents').filter(({ transactionId }) => transactionId === id);
    const expectedIds = documents.map(document => document.id);
    return isDeepStrictEqual(receiptIds.toSorted(), expectedIds.toSorted())
      ? []
      : `transactionId=${id} has receiptIds=${receiptIds} and expectedIds=${expectedIds}`;
  });
}
