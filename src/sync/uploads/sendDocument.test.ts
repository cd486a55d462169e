import { DomainError } from '@footing/domain/errors';
import { buildDocument } from '../../../dev/fixtures/builders';
import { MemoryStorage } from '../../../dev/standIns/MemoryStorage';
import { FakeBackend } from '../../../tests/support/FakeBackend';
import { sendDocumentFile } from './sendDocument';

const LINKS = { transactionId: 'transaction-1', todoId: null };

async function sendReceipt(storedDocument, backend = new FakeBackend()) {
  backend.ownerWrites.updateRecord.mockResolvedValue(storedDocument);
  await sendDocumentFile(
    { documentId: storedDocument.id, file: storedDocument, links: LINKS },
    {
      item: { userId: storedDocument.uploaderId, companyId: storedDocument.companyId },
      backend,
      storage: new MemoryStorage(),
      fileStore: { upload: async () => {} },
      localFiles: { hasFile: async () => true, getUri: path => path },
    },
  );
  return backend;
}

describe('sendDocumentFile', () => {
  it('sends the link of a document that was stored without it', async () => {
    const document = buildDocument({ transactionId: null });

    const backend = await sendReceipt(document);

    expect(backend.callMutation).toHaveBeenCalledWith(
      'linkDocument',
      expect.objectContaining({ links: LINKS, mutationId: document.id }),
    );
  });

  it('sends the link when the status write was denied just before a new invitation', async () => {
    const backend = new FakeBackend();
    backend.ownerWrites.updateRecord.mockRejectedValueOnce(new DomainError('permission-denied', 'Denied'));

    await sendReceipt(buildDocument({ transactionId: null }), backend);

    expect(backend.callMutation).toHaveBeenCalledWith(
      'linkDocument',
      expect.objectContaining({ links: LINKS }),
    );
  });

  it('keeps a link that the stored document already has', async () => {
    const backend = await sendReceipt(buildDocument({ transactionId: 'transaction-2' }));

    expect(backend.callMutation).not.toHaveBeenCalled();
  });
});
