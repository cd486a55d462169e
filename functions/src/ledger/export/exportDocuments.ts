import type { Company } from '@footing/domain/companies/types';
import { DomainError } from '@footing/domain/errors';
import { BYTES_PER_MEGABYTE, MAX_ARCHIVE_MEGABYTES } from '@footing/domain/ledger/limits';
import { exportDocumentsSchema } from '@footing/domain/ledger/schemas';
import type { DocumentExportPeriod } from '@footing/domain/ledger/types';
import { requireMembership } from '../../core/authorization';
import { defineCallable } from '../../core/defineCallable';
import { CompanyRecordReader } from '../../core/records';
import { getObjectStore, OBJECT_STORE_SECRETS } from '../../objectStore/getObjectStore';
import { readCompanyRecords } from '../readCompanyRecords';
import { reserveArchiveKey } from './archiveKeys';
import { createZipStream } from './createZipStream';
import { formatCsv, type CsvColumns } from './formatCsv';
import { listArchiveItems, type ArchiveItem } from './listArchiveItems';
import { indexById, readMemberNames } from './lookups';
import { uploadStream } from './uploadStream';

/** A ZIP file without the ZIP64 extension holds 65,535 entries. */
const MAX_ARCHIVE_DOCUMENT_COUNT = 65_000;

async function readArchiveItems(company: Company, period: DocumentExportPeriod): Promise<ArchiveItem[]> {
  const documents = await readCompanyRecords('documents', company.id);
  const transactionIds = documents.flatMap(document => document.transactionId ?? []);
  const transactions = await new CompanyRecordReader(company.id).findRecords('transactions', transactionIds);
  return listArchiveItems(documents, indexById(transactions), company, period);
}

function requireArchiveSize(items: ArchiveItem[]): void {
  if (items.length === 0) {
    throw new DomainError('archive-empty', 'The period has no uploaded documents');
  }
  const sizeBytes = items.reduce((total, item) => total + item.document.sizeBytes, 0);
  if (sizeBytes > MAX_ARCHIVE_MEGABYTES * BYTES_PER_MEGABYTE || items.length > MAX_ARCHIVE_DOCUMENT_COUNT) {
    throw new DomainError(
      'archive-too-large',
      `sizeBytes=${sizeBytes} or documentCount=${items.length} exceeds the limits of an archive`,
      { limit: MAX_ARCHIVE_MEGABYTES },
    );
  }
}

async function formatIndex(companyId: string, items: ArchiveItem[]): Promise<string> {
  const memberNames = await readMemberNames(companyId);
  const columns: CsvColumns<ArchiveItem> = {
    path: item => item.path,
    fileName: ({ document }) => document.fileName,
    kind: ({ document }) => document.kind,
    date: item => item.date,
    vendor: ({ document }) => document.vendor,
    amount: ({ document: { amountCents } }) => (amountCents === null ? null : { amountCents }),
    dueDate: ({ document }) => document.dueDate,
    taxYear: ({ document }) => document.taxYear?.toString(),
    note: ({ document }) => document.note,
    status: ({ document }) => document.status,
    uploadedBy: ({ document }) => memberNames.get(document.uploaderId),
    transactionExternalId: ({ transaction }) => transaction?.externalId,
    transactionPayee: ({ transaction }) => transaction?.payee,
  };
  return formatCsv(items, columns, { hasHeader: true });
}

export const exportDocuments = defineCallable<'exportDocuments'>(
  {
    schema: exportDocumentsSchema,
    options: { secrets: OBJECT_STORE_SECRETS, memory: '512MiB', concurrency: 2, timeoutSeconds: 900 },
  },
  async ({ companyId, period }, userId) => {
    const { company } = await requireMembership({ companyId, userId, access: 'read' });
    const items = await readArchiveItems(company, period);
    requireArchiveSize(items);

    const objectStore = getObjectStore();
    const zipStream = createZipStream([
      { path: 'index.csv', openContent: async () => [Buffer.from(await formatIndex(companyId, items))] },
      ...items.map(({ path, document }) => ({
        path,
        openContent: () => objectStore.readObject(document.fileKey),
      })),
    ]);
    const key = await reserveArchiveKey(companyId);
    await uploadStream(objectStore, key, 'application/zip', zipStream);
    return { url: await objectStore.signDownloadUrl(key), documentCount: items.length };
  },
);
