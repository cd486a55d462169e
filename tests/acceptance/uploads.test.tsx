import { screen } from '@testing-library/react-native';
import { generatePdfBytes } from '../../dev/fixtures/fileContents';
import { launchAs, pressButton, pressTab, pressText } from '../support/app';
import { pickFile, queueFile, waitForDocuments } from '../support/documentSteps';
import { generateJpeg, queryRecords, readRecord, readStoredFile, seedCompany } from '../support/server';

it('acceptance 7: a scanned receipt is uploaded and its thumbnail appears on the linked transaction', async () => {
  const seeded = await seedCompany({ records: { transactions: [{ payee: 'Basil Kitchen' }] } });
  const photo = await generateJpeg();
  const device = await launchAs(seeded.client);
  await queueFile(device, 'camera', 'capture.jpg', photo);

  await pressButton('Upload receipt');
  await screen.findByText(/^Scan .*\.jpg$/);
  await pressButton('Choose a transaction');
  await pressText('Basil Kitchen');
  await pressButton('Upload receipt');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  const [receipt] = await waitForDocuments(seeded, { kind: 'receipt', hasThumbnail: true });
  expect((await readStoredFile(receipt.fileKey)).equals(photo)).toBe(true);
  expect((await readRecord('transactions', receipt.transactionId)).receiptIds).toEqual([receipt.id]);

  await launchAs(seeded.accountant);
  await pressTab(/^Transactions/);
  await pressTab('All');
  await pressText('Basil Kitchen');

  expect(await screen.findByLabelText(`Thumbnail of ${receipt.fileName}`)).toBeOnTheScreen();
});

it('acceptance 8: a 30 MB file is refused with the 25 MB limit, and nothing is uploaded', async () => {
  const { company, client } = await seedCompany();
  const device = await launchAs(client);
  await pressButton('Upload bill');

  await pickFile(device, 'Archive.pdf', generatePdfBytes(30 * 1024 * 1024));

  expect(await screen.findByText('The limit is 25 MB for each file.')).toBeOnTheScreen();
  expect(screen.getByText('Not added: Archive.pdf (30 MB)')).toBeOnTheScreen();
  await pressButton('Upload bill');
  expect(await screen.findByText(/^Add a file first/)).toBeOnTheScreen();
  expect(await queryRecords('documents', { companyId: company.id })).toEqual([]);
});

it('acceptance 10: a denied camera disables scanning with an explanation, and Files and Photos still work', async () => {
  const seeded = await seedCompany();
  const device = await launchAs(seeded.client);
  device.permissions.setStatus('camera', 'denied');

  await pressButton('Upload receipt');

  expect(await screen.findByText("Camera access is off, so you can't scan.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Camera scan' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  await pickFile(device, 'Taxi.pdf');
  await screen.findByText('Taxi.pdf');
  await pickFile(device, 'Lunch.jpg', await generateJpeg(), 'photos');
  await pressButton('Upload 2 receipts');
  await waitForDocuments(seeded, { status: 'uploaded' }, 2);
  expect(device.pickers.openedSources).toEqual(['files', 'photos']);
});
