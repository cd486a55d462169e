import { screen } from '@testing-library/react-native';
import { generateId } from '../../../dev/fixtures/builders';
import { DiskFullError } from '../../../src/platform/DiskFullError';
import {
  launchAs,
  pressButton,
  pressByRole,
  pressTab,
  pressText,
  restartApp,
  typeText,
} from '../../support/app';
import { uploadBill, waitForDocuments, waitForEmptyOutbox } from '../../support/documentSteps';
import {
  generateJpeg,
  generatePdf,
  readRecord,
  seedCompany,
  seedStoredDocument,
  updateRecord,
  waitUntil,
} from '../../support/server';

async function openDocuments(user) {
  const device = await launchAs(user);
  if (user.role === 'accountant') {
    await pressTab(/^To-dos/);
    await pressButton(/ menu$/);
  }
  await pressButton('All documents');
  return device;
}

async function openStoredDocument(fields, content, records = {}) {
  const seeded = await seedCompany({ records });
  const document = await seedStoredDocument(seeded, content ?? (await generatePdf()), fields);
  const device = await openDocuments(seeded.client);
  await pressText(document.vendor ?? document.fileName);
  return { seeded, document, device };
}

async function reopenOffline(device, fileName) {
  device.connectivity.setConnected(false);
  await restartApp(device);
  await pressButton('All documents');
  await pressText(fileName);
}

describe('Documents', () => {
  async function openBillAndReceipt() {
    const documents = [
      { fileName: 'Rent.pdf', kind: 'bill', note: 'January office' },
      { fileName: 'Taxi.pdf', kind: 'receipt', transactionId: 'transaction-1' },
    ];
    await openDocuments((await seedCompany({ records: { documents } })).client);
    await screen.findByText('Taxi.pdf');
  }

  it.each([
    ['type', () => pressButton('Bills')],
    ['link', () => pressButton('Not linked')],
    ['search', () => typeText('Search name, vendor or note', 'office')],
  ])('filters the list by %s', async (_filterName, applyFilter) => {
    await openBillAndReceipt();

    await applyFilter();

    await waitUntil(() => !screen.queryByText('Taxi.pdf'));
    expect(await screen.findByText('Rent.pdf')).toBeOnTheScreen();
  });

  it('lets staff mark several documents as processed', async () => {
    const documents = ['A.pdf', 'B.pdf', 'C.pdf'].map(fileName => ({ fileName }));
    const seeded = await seedCompany({ records: { documents } });
    await openDocuments(seeded.accountant);

    await pressButton('Select documents');
    await pressButton('Select all');
    await pressText('B.pdf');
    await pressButton('Mark 2 as processed');

    expect(await waitForDocuments(seeded, { status: 'uploaded' })).toMatchObject([{ fileName: 'B.pdf' }]);
  });
});

describe('a document', () => {
  it('names its uploader', async () => {
    await openStoredDocument({});

    expect(await screen.findByText(/^Sent by Maya Chen/)).toBeOnTheScreen();
  });

  it('shares the bytes that were sent', async () => {
    const content = await generatePdf();
    const { device } = await openStoredDocument({ fileName: 'Lease.pdf' }, content);
    await screen.findByTestId('pdf-view');

    await pressButton('Share');

    const [sharedFile] = device.sharing.sharedFiles;
    expect(sharedFile.fileName).toBe('Lease.pdf');
    expect((await device.localFiles.readContent(sharedFile.uri)).equals(content)).toBe(true);
  });

  it('says that a full phone cannot share it', async () => {
    const { device } = await openStoredDocument({});
    await screen.findByTestId('pdf-view');
    jest.spyOn(device.sharing, 'shareFile').mockRejectedValue(new DiskFullError('No space is left'));

    await pressButton('Share');

    expect(await screen.findByText(/^Your phone's storage is full/)).toBeOnTheScreen();
  });

  it('says that a full phone cannot download it', async () => {
    const seeded = await seedCompany();
    await seedStoredDocument(seeded, await generatePdf(), { fileName: 'Lease.pdf' });
    const device = await openDocuments(seeded.client);
    device.localFiles.isFull = true;

    await pressText('Lease.pdf');

    expect(await screen.findByText(/^Your phone's storage is full/)).toBeOnTheScreen();
  });

  it('opens offline after a restart if it was opened before', async () => {
    const { device } = await openStoredDocument({ fileName: 'Lease.pdf' });
    await screen.findByTestId('pdf-view');

    await reopenOffline(device, 'Lease.pdf');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  it('opens offline after a restart if this phone sent it', async () => {
    const device = await launchAs((await seedCompany()).client);
    await uploadBill(device, 'Rent.pdf');
    await screen.findByText('Uploaded');
    await waitForEmptyOutbox(device);

    await reopenOffline(device, 'Rent.pdf');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  it('opens an image full screen with zoom controls', async () => {
    await openStoredDocument({ fileName: 'Taxi.jpg', mimeType: 'image/jpeg' }, await generateJpeg());

    await pressButton('Open full screen');
    await pressButton('Zoom in');

    expect(await screen.findByRole('image', { name: 'Taxi.jpg' })).toBeOnTheScreen();
  });

  it('saves edited details', async () => {
    const { seeded } = await openStoredDocument({ note: 'From the bank' });

    await pressButton('Edit details');
    await pressButton('Tax document');
    await typeText('Tax year', '2026');
    await pressButton('Save');

    expect(await waitForDocuments(seeded, { kind: 'tax_document' })).toMatchObject([
      { taxYear: 2026, note: 'From the bank' },
    ]);
  });

  it('refuses to save an unreadable amount', async () => {
    await openStoredDocument({ kind: 'bill' });
    await pressButton('Edit details');
    await typeText('Amount', '32.0.0');

    await pressButton('Save');

    expect(await screen.findByText('Enter an amount like 129.00.')).toBeOnTheScreen();
  });

  it('keeps unsaved details over a restart', async () => {
    const { document, device } = await openStoredDocument({});
    await pressButton('Edit details');
    await typeText('Note', 'Paid by card');

    await reopenOffline(device, document.fileName);
    await pressButton('Edit details');

    expect(await screen.findByDisplayValue('Paid by card')).toBeOnTheScreen();
  });

  it('keeps the user signed in when an offline edit meets a processed document', async () => {
    const { document, device } = await openStoredDocument({});
    device.connectivity.setConnected(false);
    await pressButton('Edit details');
    await typeText('Note', 'Paid by card');
    await pressButton('Save');
    await updateRecord('documents', document.id, { status: 'processed' });

    device.connectivity.setConnected(true);

    expect(await screen.findByText(/^Not sent. This document is processed/)).toBeOnTheScreen();
  });

  it('can be deleted by its uploader', async () => {
    const { seeded } = await openStoredDocument({});

    await pressButton('Delete document');
    await pressButton('Delete');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
    await waitForDocuments(seeded, {}, 0);
  });

  it('offers no edit or deletion once it is processed', async () => {
    await openStoredDocument({ status: 'processed' });

    await screen.findByText(/^This document is processed/);

    expect(screen.queryByText(/^(Edit details|Delete document)$/)).toBeNull();
  });

  it('can be linked to a to-do', async () => {
    const { seeded } = await openStoredDocument({}, undefined, { todos: [{ title: 'Send the lease' }] });

    await pressButton('Choose a to-do');
    await pressByRole('radio', /^Send the lease/);

    expect(await waitForDocuments(seeded, { todoId: seeded.todos[0].id })).toHaveLength(1);
  });

  it('can be unlinked from its to-do', async () => {
    const todoId = generateId();
    const { seeded } = await openStoredDocument({ todoId }, undefined, { todos: [{ id: todoId }] });

    await pressButton('Unlink to-do');

    expect(await waitForDocuments(seeded, { todoId: null })).toHaveLength(1);
  });

  it('shows as linked when its transaction is not on the phone', async () => {
    await openStoredDocument({ kind: 'receipt', transactionId: generateId() });

    expect(await screen.findByText('Linked transaction')).toBeOnTheScreen();
  });
});

describe('a transaction', () => {
  it('suggests a matching receipt and links it on request', async () => {
    const seeded = await seedCompany({
      records: {
        transactions: [{ payee: 'Cloud hosting', amountCents: -12_900 }],
        documents: [{ kind: 'receipt', amountCents: 12_900 }],
      },
    });
    const transactionId = seeded.transactions[0].id;
    await launchAs(seeded.client);
    await pressTab(/^Transactions/);
    await pressTab('All');
    await pressText('Cloud hosting');
    await screen.findByText('Is this the receipt?');

    await pressButton('Link');

    const [receipt] = await waitForDocuments(seeded, { transactionId });
    expect((await readRecord('transactions', transactionId)).receiptIds).toEqual([receipt.id]);
  });
});
