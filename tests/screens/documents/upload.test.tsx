import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { screen } from '@testing-library/react-native';
import { generatePdfBytes } from '../../../dev/fixtures/fileContents';
import { FakeFileStore } from '../../../dev/standIns/FakeFileStore';
import { DiskFullError } from '../../../src/platform/DiskFullError';
import {
  closeApp,
  createTestDevice,
  launchAs,
  pressButton,
  pressByRole,
  pressTab,
  pressText,
  renderApp,
  restartApp,
  typeText,
} from '../../support/app';
import { enableAppLock, unlockApp } from '../../support/appLockSteps';
import {
  pickFile,
  queueFile,
  uploadBill,
  waitForDocuments,
  waitForEmptyOutbox,
} from '../../support/documentSteps';
import {
  callMutation,
  generateJpeg,
  generatePdf,
  queryRecords,
  readRecord,
  readStoredFile,
  seedCompany,
  seedStoredDocument,
  updateRecord,
  waitUntil,
} from '../../support/server';

const PART_SIZE_BYTES = 5 * 1024 * 1024;

async function launchClient(records = {}) {
  const seeded = await seedCompany({ records });
  return { seeded, device: await launchAs(seeded.client) };
}

describe('the Upload form', () => {
  async function prepareTwoBills(device, firstAmount) {
    await pressButton('Upload bill');
    await pickFile(device, 'Rent.pdf');
    await screen.findByText('Rent.pdf');
    await typeText('Amount', firstAmount);
    await pickFile(device, 'Power.pdf');
    await screen.findByText('Power.pdf');
  }

  it('returns to the file whose amount is invalid', async () => {
    const { device } = await launchClient();
    await prepareTwoBills(device, '32.0.0');

    await pressButton('Upload 2 bills');

    await screen.findByText('Enter an amount like 129.00.');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('32.0.0');
  });

  it('sends each file with its own details', async () => {
    const { seeded, device } = await launchClient();
    await prepareTwoBills(device, '$3,200');
    await typeText('Vendor', 'City Power');

    await pressButton('Upload 2 bills');

    const documents = await waitForDocuments(seeded, { status: 'uploaded' }, 2);
    expect(
      documents.map(({ fileName, vendor, amountCents }) => [fileName, vendor, amountCents]).sort(),
    ).toEqual([
      ['Power.pdf', 'City Power', null],
      ['Rent.pdf', null, 320_000],
    ]);
  });

  async function scanFirstOfTwoPages() {
    const { seeded, device } = await launchClient();
    await queueFile(device, 'camera', '1.jpg', await generateJpeg());
    await queueFile(device, 'camera', '2.jpg', await generateJpeg());
    await pressButton('Upload receipt');
    return seeded;
  }

  it('sends a scan with an added page as one PDF', async () => {
    const seeded = await scanFirstOfTwoPages();

    await pressButton('Add page');
    await screen.findByText(/2 pages$/);
    await pressButton('Upload receipt');

    const documents = await waitForDocuments(seeded, { status: 'uploaded', hasThumbnail: true });
    expect(documents).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  it('sends another scan as a file of its own', async () => {
    const seeded = await scanFirstOfTwoPages();

    await pressButton('Scan another');
    await pressButton('Upload 2 receipts');

    const documents = await waitForDocuments(seeded, { status: 'uploaded', hasThumbnail: true }, 2);
    expect(documents).toMatchObject([{ mimeType: 'image/jpeg' }, { mimeType: 'image/jpeg' }]);
  });

  it('says that a full phone cannot scan', async () => {
    const { device } = await launchClient();
    device.pickers.queueResult('camera', new DiskFullError('No space is left'));

    await pressButton('Upload receipt');

    expect(await screen.findByText(/^Your phone's storage is full/)).toBeOnTheScreen();
  });

  it('keeps a picked file and typed details over a restart', async () => {
    const { device } = await launchClient();
    await pressButton('Upload tax document');
    await pickFile(device, 'W-2.pdf');
    await screen.findByText('W-2.pdf');
    await typeText('Tax year', '2026');

    await restartApp(device);
    await pressButton('All documents');
    await pressText(/^1 file isn't sent yet/);

    expect(await screen.findByText('W-2.pdf')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tax year')).toHaveDisplayValue('2026');
  });

  it('adds a file that arrives after the form was left and opened again', async () => {
    const { device } = await launchClient();
    let finishPick;
    jest
      .spyOn(device.pickers, 'pickFiles')
      .mockReturnValueOnce(new Promise(resolve => (finishPick = resolve)));
    await pressButton('Upload bill');
    await pressButton('Files');
    await pressButton('Cancel');
    await waitUntil(() => !screen.queryByLabelText('Vendor', { includeHiddenElements: true }));
    await pressButton('Upload bill');
    await pickFile(device, 'Power.pdf');
    await screen.findByText('Power.pdf');

    finishPick([await device.createPickedFile('Rent.pdf', await generatePdf())]);

    expect(await screen.findByText('Rent.pdf')).toBeOnTheScreen();
    expect(screen.getByText('Power.pdf')).toBeOnTheScreen();
  });

  it('suggests a transaction offline and links it only when the user confirms', async () => {
    const { seeded, device } = await launchClient({
      transactions: [
        {
          payee: 'BASIL KITCHEN 042',
          amountCents: -12_000,
          flagState: 'flagged',
          flagQuestion: 'Who attended?',
        },
      ],
    });
    await screen.findByText(/^1 question/);
    device.connectivity.setConnected(false);
    await queueFile(device, 'camera', 'capture.jpg', await generateJpeg());
    await pressButton('Upload receipt');
    await typeText('Vendor', 'Basil Kitchen');
    await typeText('Amount', '100');

    await screen.findByText('Best match · Same amount plus a tip');
    expect(screen.queryByText('Linked transaction')).toBeNull();
    await pressButton('Link');
    await screen.findByText('Add page');
    await pressButton('Upload receipt');
    await screen.findByText('Saved on this phone');
    await screen.findByLabelText(/^Thumbnail of Scan/);
    device.connectivity.setConnected(true);

    await waitForDocuments(seeded, { status: 'uploaded', transactionId: seeded.transactions[0].id });
  });

  it('enables the photo library again when the user returns from Settings', async () => {
    const { device } = await launchClient();
    device.permissions.setStatus('photos', 'denied');
    await pressButton('Upload bill');
    await pressButton('Open Settings');
    expect(screen.getByRole('button', { name: 'Photo library' })).toBeDisabled();

    device.lifecycle.setState('background');
    device.permissions.setStatus('photos', 'granted');
    device.lifecycle.setState('active');

    expect(await screen.findByRole('button', { name: 'Photo library', disabled: false })).toBeOnTheScreen();
    expect(device.permissions.openSettingsCount).toBe(1);
  });
});

describe('a process that ends while the camera is open', () => {
  async function restartDuringScan(device, buttonName) {
    const capturePhoto = jest.spyOn(device.pickers, 'capturePhoto').mockReturnValue(new Promise(() => {}));
    await pressButton(buttonName);
    await waitUntil(() => capturePhoto.mock.calls.length > 0);
    await restartApp(device);
  }

  async function interruptScan(device, buttonName) {
    await restartDuringScan(device, buttonName);
    await screen.findByText(/Take that photo again/);
  }

  it('returns to the form with its earlier pages and details', async () => {
    const { device } = await launchClient();
    await queueFile(device, 'camera', '1.jpg', await generateJpeg());
    await pressButton('Upload receipt');
    await typeText('Vendor', 'Basil Kitchen');
    await queueFile(device, 'camera', '2.jpg', await generateJpeg());
    await pressButton('Add page');
    await screen.findByText(/2 pages$/);

    await interruptScan(device, 'Add page');

    expect(await screen.findByText(/2 pages$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Basil Kitchen');
  });

  it('does not open the camera again by itself', async () => {
    const { device } = await launchClient();

    await interruptScan(device, 'Upload receipt');
    await typeText('Vendor', 'Basil Kitchen');

    expect(device.pickers.capturePhoto).toHaveBeenCalledTimes(1);
  });

  it('returns to a message with its text', async () => {
    const { device } = await launchClient();
    await pressTab(/^Messages/);
    await typeText('Message your team', 'Here is the notice');
    await pressButton('Add attachment');

    await interruptScan(device, 'Camera scan');

    expect(await screen.findByLabelText('Message your team')).toHaveDisplayValue('Here is the notice');
  });

  it('returns to the same step of a review', async () => {
    const flaggedFields = { flagState: 'flagged', flagVersion: 1, flagQuestion: 'What is this for?' };
    const { device } = await launchClient({ transactions: [flaggedFields, flaggedFields] });
    await pressTab(/^Transactions/);
    await pressButton('Review all');
    await pressButton('Skip');
    await screen.findByText('2 of 2');
    await pressButton('Attach receipt');

    await interruptScan(device, 'Camera scan');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('asks for the photo only once the app is unlocked', async () => {
    const { device } = await launchClient();
    await pressButton('Settings');
    await enableAppLock(device);
    await pressButton('Back');
    await restartDuringScan(device, 'Upload receipt');
    await screen.findByLabelText('Vendor', { includeHiddenElements: true });
    expect(screen.queryByText(/Take that photo again/, { includeHiddenElements: true })).toBeNull();

    await unlockApp(device);

    expect(await screen.findByText(/Take that photo again/)).toBeOnTheScreen();
  });

  it('starts on Home the next time', async () => {
    const { device } = await launchClient();
    await interruptScan(device, 'Upload receipt');

    await restartApp(device);
    await pressButton('All documents');

    expect(screen.queryByText(/Take that photo again/)).toBeNull();
  });
});

describe('an unsent file', () => {
  it("arrives after the picker's copy is deleted and an app update moves the storage root", async () => {
    const { seeded, device } = await launchClient();
    const content = await generatePdf();
    device.connectivity.setConnected(false);
    const pickedFile = await uploadBill(device, 'Rent.pdf', content);

    await closeApp(device);
    await rm(fileURLToPath(pickedFile.uri));
    await device.localFiles.moveRoot();
    device.connectivity.setConnected(true);
    await renderApp(device);

    const [document] = await waitForDocuments(seeded, { status: 'uploaded' });
    expect((await readStoredFile(document.fileKey)).equals(content)).toBe(true);
  });

  it('sends only the interrupted part again after a restart', async () => {
    const { seeded, device } = await launchClient();
    const sendRange = device.localFiles.uploadRange.bind(device.localFiles);
    const partIndexes = [];
    device.localFiles.uploadRange = async upload => {
      if (partIndexes.push(upload.range.start / PART_SIZE_BYTES) === 2) {
        device.connectivity.setConnected(false);
        throw new Error('Connection lost');
      }
      return sendRange(upload);
    };
    await uploadBill(device, 'Return.pdf', generatePdfBytes(2 * PART_SIZE_BYTES + 1));
    await screen.findByText('Saved on this phone');

    await restartApp(device);
    device.connectivity.setConnected(true);

    await waitForDocuments(seeded, { status: 'uploaded' });
    expect(partIndexes).toEqual([0, 1, 1, 2]);
  });

  it('fails with the reason on a full phone, and arrives on Retry', async () => {
    const { seeded, device } = await launchClient();
    const content = await generatePdf();
    jest.spyOn(device.localFiles, 'uploadRange').mockRejectedValueOnce(new DiskFullError('No space is left'));
    await uploadBill(device, 'Rent.pdf', content);
    await screen.findByText(/^Your phone's storage is full/);

    await pressButton('Retry');

    const [{ fileKey }] = await waitForDocuments(seeded, { status: 'uploaded' });
    expect((await readStoredFile(fileKey)).equals(content)).toBe(true);
  });

  it('arrives unlinked when its to-do was deleted meanwhile', async () => {
    const { seeded, device } = await launchClient({ todos: [{ title: 'Send the lease' }] });
    await pressText('Send the lease');
    device.connectivity.setConnected(false);
    await pressButton('Attach file');
    await pickFile(device, 'Lease.pdf');
    await screen.findByText('Pending');
    await callMutation(seeded.accountant, 'deleteTodo', seeded.company.id, { todoId: seeded.todos[0].id });

    device.connectivity.setConnected(true);

    expect(await screen.findByText(/^Lease.pdf is in Documents.*to-do was deleted/)).toBeOnTheScreen();
    await waitForDocuments(seeded, { status: 'uploaded', todoId: null });
  });

  it('can be retried after its company was inactive', async () => {
    const { seeded, device } = await launchClient();
    device.connectivity.setConnected(false);
    await uploadBill(device, 'Rent.pdf');
    await updateRecord('companies', seeded.company.id, { status: 'inactive' });
    device.connectivity.setConnected(true);
    await screen.findByText("1 change couldn't be sent");
    await updateRecord('companies', seeded.company.id, { status: 'active' });

    await pressText("1 change couldn't be sent");
    await screen.findByText('Bill upload');
    await pressButton('Retry');

    expect(await waitForDocuments(seeded, { status: 'uploaded' })).toMatchObject([{ fileName: 'Rent.pdf' }]);
  });

  it('leaves no document behind when it is deleted offline', async () => {
    const { seeded, device } = await launchClient();
    device.connectivity.setConnected(false);
    await uploadBill(device, 'Rent.pdf');

    await pressText('Rent.pdf');
    await pressButton('Delete document');
    await pressButton('Delete');
    await screen.findByText('Document deleted');
    device.connectivity.setConnected(true);

    await waitForEmptyOutbox(device);
    expect(await queryRecords('documents', { companyId: seeded.company.id })).toEqual([]);
  });
});

describe('a duplicate', () => {
  it('is held until the user chooses the existing document', async () => {
    const seeded = await seedCompany({ records: { todos: [{ title: 'Send the lease' }] } });
    const content = await generatePdf();
    const existing = await seedStoredDocument(seeded, content, { fileName: 'Lease.pdf' });
    const device = await launchAs(seeded.client);
    await pressText('Send the lease');
    await pressButton('Attach file');
    await pickFile(device, 'Lease copy.pdf', content);
    await screen.findByText('Lease copy.pdf was already sent');

    await pressButton('Use the existing one');

    await waitForDocuments(seeded, { todoId: seeded.todos[0].id });
    expect(await queryRecords('documents', { companyId: seeded.company.id })).toMatchObject([
      { id: existing.id },
    ]);
  });
});

describe('with the fake FileStore', () => {
  async function launchWithFakeStore(mode, records = {}) {
    const seeded = await seedCompany({ records });
    const device = await createTestDevice();
    const fileStore = new FakeFileStore({
      localFiles: device.localFiles,
      stepDelayMs: 300,
      onStored: key => updateRecord('documents', key.split('/').at(-1), { status: 'uploaded' }),
    });
    fileStore.mode = mode;
    device.overrides.fileStore = fileStore;
    await launchAs(seeded.client, { device });
    return { seeded, device, fileStore };
  }

  it('shows the progress of a slow upload', async () => {
    const { device } = await launchWithFakeStore('slow');

    await uploadBill(device, 'Rent.pdf');

    expect(await screen.findByText(/^(25|50|75|100)%$/)).toBeTruthy();
    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  it('keeps an upload pending while the store fails, and resumes by itself', async () => {
    const { seeded, device, fileStore } = await launchWithFakeStore('failing');
    const upload = jest.spyOn(fileStore, 'upload');
    await uploadBill(device, 'Rent.pdf');
    await waitUntil(() => upload.mock.calls.length > 0);
    await waitForDocuments(seeded, { status: 'pending' });
    expect(screen.queryByText('Retry')).toBeNull();

    fileStore.mode = 'normal';

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  it('marks a refused upload failed, and sends it on Retry', async () => {
    const { seeded, device, fileStore } = await launchWithFakeStore('refusing');
    await uploadBill(device, 'Rent.pdf');
    await screen.findByText('Failed. Still on this phone.');
    await waitForDocuments(seeded, { status: 'failed' });

    fileStore.mode = 'normal';
    await pressButton('Retry');

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  async function sendCommentWithUnfinishedUpload() {
    const { seeded, device, fileStore } = await launchWithFakeStore('normal', {
      todos: [{ title: 'Send the lease' }],
    });
    jest.spyOn(fileStore, 'upload').mockReturnValue(new Promise(() => {}));
    await pressText('Send the lease');
    await pressButton('Add attachment');
    await pickFile(device, 'Lease.pdf');
    await screen.findByText('Lease.pdf');
    await pressButton('Send comment');
    await screen.findByRole('progressbar', { name: 'Uploading Lease.pdf' });
    return seeded.todos[0].id;
  }

  it('delivers a comment while its file uploads', async () => {
    const todoId = await sendCommentWithUnfinishedUpload();

    const comment = await waitUntil(
      async () => (await queryRecords('comments', { todoId, kind: 'user' }))[0],
    );

    expect(comment.attachmentIds).toHaveLength(1);
  });

  it("defers Mark as submitted while a comment's file uploads", async () => {
    const todoId = await sendCommentWithUnfinishedUpload();

    await pressByRole('button', 'Mark as submitted');

    // The arrival of a later item shows that the outbox has passed over the status change.
    await typeText('Add a comment', 'Signed on page 4.');
    await pressButton('Send comment');
    await waitUntil(async () => (await queryRecords('comments', { todoId, kind: 'user' })).length === 2);
    expect((await readRecord('todos', todoId)).status).toBe('requested');
  });
});
