import { MAX_FILES_PER_UPLOAD } from '@footing/domain/limits';
import { encodeRecord } from '../../../functions/src/core/encodeRecord';
import { getReference } from '../../../functions/src/core/records';
import type { PreviewDevice } from '../../browser/PreviewDevice';
import { buildDocument } from '../../fixtures/builders';
import { generatePdfBytes } from '../../fixtures/fileContents';
import { writeRecords } from '../../fixtures/writeRecords';
import { drawPdf, drawReceipt, type SampleFile } from '../../seed/sampleFiles';
import { LONG_PAYEE } from '../longValues';
import { runWithDeniedReads } from '../runWithDeniedReads';
import type { Scene } from '../Scene';

const MEGABYTE = 1024 * 1024;

function drawScan(vendor: string): Promise<SampleFile> {
  return drawReceipt('scan.jpg', vendor, [
    ['Dinner x4', 11_700],
    ['Tax and tip', 2780],
  ]);
}

function buildLargePdf(name: string, megabyteCount: number): SampleFile {
  return { name, mimeType: 'application/pdf', buffer: generatePdfBytes(megabyteCount * MEGABYTE) };
}

async function openDocument(device: PreviewDevice, title: string): Promise<void> {
  await device.pressControl('All documents');
  await device.pressText(title);
}

export const scenes: Scene[] = [
  {
    name: 'upload-receipt',
    login: 'client',
    async run({ device, capture }) {
      await device.pickFiles('Upload receipt', await drawScan('Basil Kitchen'));
      await device.fillField('Vendor', 'Basil Kitchen');
      await device.fillField('Amount', '144.80');
      await device.waitForText('Add page');
      await capture();
      await device.scrollToText('Choose another');
      await capture('match');
      await device.pressControl('Choose another');
      await capture('transactions');
      await device.pressText('Basil Kitchen');
      await device.pickFiles('Add page', await drawScan('Page 2'));
      await device.waitForText(/2 pages$/);
      await device.pickFiles('Scan another', await drawScan('Rideshare'));
      await device.scrollToText('Camera scan');
      await capture('stack');
      await device.pressControl('Remove Scan');
      await capture('remove-scan');
      await device.pressControl('Close');
      await device.pressControl('Upload 2 receipts');
      await device.waitForText('Sent');
      await capture('sent');
    },
  },
  {
    name: 'upload-bill',
    login: 'client',
    settings: { isCameraDenied: true },
    async run({ device, demo, capture }) {
      await device.pressControl('Upload bill');
      await device.waitForText('Open Settings');
      await capture('camera-denied');
      const sentBills = demo.northwind.files
        .filter(({ document }) => document.kind === 'bill')
        .map(({ content }) => ({
          name: 'Rent.pdf',
          mimeType: 'application/pdf',
          buffer: Buffer.from(content),
        }));
      await device.pickFiles('Files', [buildLargePdf('Vendor archive.pdf', 30), ...sentBills]);
      await device.waitForText('Use the existing one');
      await capture('refusals');
      await device.fillField('Amount', '32.0.0');
      await device.pressControl('Upload bill');
      await capture('invalid');
      await device.pressControl('Cancel');
      await device.pressControl('Keep');
      await device.pressControl('All documents');
      await capture('draft');
      await device.pressText(/^1 file isn't sent yet/);
      await writeRecords({ companies: [{ ...demo.northwind.company, status: 'inactive' }] });
      await device.waitForText('Uploads are closed');
      await capture('read-only');
    },
  },
  {
    name: 'photos-denied',
    login: 'client',
    settings: { isPhotosDenied: true },
    async run({ device, capture }) {
      await device.pressControl('Upload bill');
      await device.waitForText(/^Photo access is off/);
      await capture();
    },
  },
  {
    name: 'ten-files',
    login: 'client',
    async run({ device, capture }) {
      const invoiceNames = Array.from(
        { length: MAX_FILES_PER_UPLOAD },
        (_, index) => `Invoice ${201 + index}`,
      );
      await device.pressControl('Upload bill');
      await device.pickFiles(
        'Files',
        await Promise.all(invoiceNames.map(name => drawPdf(`${name}.pdf`, name))),
      );
      await device.getControl('Upload 10').waitFor();
      await capture();
      await device.holdRequests('objectStore');
      await device.pressControl('Upload 10');
      await device.getControl('Done').waitFor();
      await capture('sending');
    },
  },
  {
    name: 'list',
    login: 'client',
    async run({ device, capture }) {
      await device.page.route(/partNumber=/, route => route.fulfill({ status: 403 }));
      await device.pressControl('Upload bill');
      await device.pickFiles('Files', await drawPdf('Lumen invoice 204.pdf', 'Lumen Design'));
      await device.waitForText('Lumen invoice 204.pdf');
      await device.pressControl('Upload bill');
      await device.waitForText('Retry');
      await capture('upload-failed');
      await device.releaseRequests();
      await device.page.route(/partNumber=2/, () => undefined);
      await device.pressControl('Upload more');
      await device.pressControl('Tax document');
      await device.pickFiles('Files', buildLargePdf('Federal return.pdf', 8));
      await device.waitForText('Federal return.pdf');
      await device.pressControl('Upload tax document');
      await device.waitForText('63%');
      await capture('upload-sending');
      await device.pressControl('Done');
      await device.pressControl('All documents');
      await capture();
      await device.changeSettings({ isOffline: true });
      await capture('offline');
      await device.pressText('Lumen invoice 204.pdf');
      await device.waitUntilStable(1500);
      await capture('failed-detail');
      await device.pressControl('Back');
      await device.fillField('Search', 'zeppelin');
      await capture('no-results');
    },
  },
  {
    name: 'empty',
    login: 'newClient',
    async run({ device, capture }) {
      await device.pressControl('All documents');
      await device.waitForText('No documents yet');
      await capture();
    },
  },
  ...(['held', 'offline'] as const).map((firstLoad): Scene => ({
    name: `first-load-${firstLoad}`,
    login: 'client',
    firstLoad,
    async run({ device, capture }) {
      await device.pressControl('All documents');
      await capture();
    },
  })),
  {
    name: 'error',
    login: 'client',
    firstLoad: 'offline',
    async run({ device, capture }) {
      await device.pressControl('All documents');
      await runWithDeniedReads(async () => {
        await device.changeSettings({ isOffline: false });
        await device.waitForText('Retry');
        await capture();
      });
    },
  },
  {
    name: 'detail',
    login: 'client',
    async run({ device, capture }) {
      await openDocument(device, 'Basil Kitchen');
      await device.getControl('Open full screen').waitFor();
      await capture();
      await device.pressControl('Open full screen');
      await device.pressControl('Zoom in');
      await capture('viewer');
      await device.pressControl('Back');
      await device.pressControl('Edit details');
      await capture('edit');
      await device.pressControl('Bill');
      await device.fillField('Amount', '14.4.80');
      await device.pressControl('Save');
      await capture('edit-invalid');
      await device.pressControl('Cancel');
      await device.pressControl('Discard');
      await device.scrollToText('Delete document');
      await capture('links');
      await device.pressControl('Delete document');
      await capture('delete');
      await device.pressControl('Cancel');
      await device.pressControl('Back');
      await device.failRequests('objectStore');
      await device.pressText('Mission Workspace');
      await device.waitForText('Retry');
      await capture('download-failed');
    },
  },
  {
    name: 'detail-loading',
    login: 'client',
    firstLoad: 'offline',
    async run({ device, capture }) {
      await device.pressControl('Upload bill');
      await device.pickFiles('Files', await drawPdf('Rent.pdf', 'Rent'));
      await device.waitForText('Rent.pdf');
      await device.pressControl('Upload bill');
      await device.pressControl('Done');
      await openDocument(device, 'Rent.pdf');
      // No control opens a document that the phone lacks, so this one is discarded under its screen.
      await device.pressControl('Offline');
      await device.pressControl('Discard');
      await device.pressControl('Discard change');
      await device.waitUntilStable();
      await device.pressControl('Back');
      await device.holdRequests('firestore');
      await device.changeSettings({ isOffline: false });
      await device.getText('Not on this phone yet').waitFor({ state: 'hidden' });
      await capture();
    },
  },
  {
    name: 'not-found',
    login: 'client',
    async run({ device, demo, capture }) {
      await openDocument(device, 'Basil Kitchen');
      await device.getControl('Open full screen').waitFor();
      for (const { document } of demo.northwind.files) {
        const tombstone = { id: document.id, deletedAt: Date.now() };
        await getReference('documents', document.id).update(encodeRecord(tombstone));
      }
      await device.waitForText('This document is no longer here');
      await capture();
    },
  },
  {
    name: 'offline',
    login: 'client',
    settings: { isOffline: true },
    async run({ device, capture }) {
      await device.pickFiles('Upload receipt', await drawScan('Rideshare'));
      await device.waitForText('Add page');
      await device.pressControl('Upload receipt');
      await device.waitForText('Saved on this phone');
      await capture('upload');
      await device.pressControl('Done');
      await openDocument(device, 'Mission Workspace');
      await capture('detail');
    },
  },
  {
    name: 'read-only',
    login: 'client',
    changeData({ northwind }) {
      northwind.company.status = 'inactive';
      northwind.addDocument(
        { name: `${LONG_PAYEE}.csv`, mimeType: 'text/csv', buffer: Buffer.from('Item,Amount\n') },
        {
          kind: 'bill',
          vendor: LONG_PAYEE,
          amountCents: -1_234_567_890,
          note: `Credit note from ${LONG_PAYEE}.`,
        },
      );
    },
    async run({ device, capture }) {
      await device.waitForText('This company is inactive');
      await device.pressControl('All documents');
      await device.waitForText(LONG_PAYEE);
      await capture('list');
      await device.pressText(LONG_PAYEE);
      await device.waitForText('No preview for this file');
      await capture('detail');
    },
  },
  {
    name: 'staff',
    login: 'accountant',
    changeData({ northwind: { company, client, documents } }) {
      const fields = { companyId: company.id, uploaderId: client.id, fileName: 'Bank statement.pdf' };
      documents.push(buildDocument({ ...fields, status: 'pending', uploadedAt: null }));
    },
    async run({ device, capture }) {
      await device.pressControl(/ menu$/);
      await device.pressControl('All documents');
      await device.waitUntilStable();
      await device.pressControl('Northwind Labs');
      await device.waitForText('Basil Kitchen');
      await capture('list');
      await device.pressControl('Select documents');
      await device.pressText('Basil Kitchen');
      await capture('selection');
      await device.pressControl('Cancel');
      await device.pressText('W-9 Atlas Dev.pdf');
      await device.getControl('Open full screen').waitFor();
      await capture('detail');
      await device.pressControl('Back');
      await device.pressText('Bank statement.pdf');
      await device.waitForText("This file hasn't arrived yet");
      await capture('not-arrived');
    },
  },
  {
    name: 'attachments',
    login: 'client',
    async run({ device, capture }) {
      await device.pressTab('To-dos');
      await device.pressText('Upload contractor W-9s');
      await device.pressControl('Attach file');
      await capture('sources');
      await device.pressControl('Close');
      await device.pressControl('Add attachment');
      await device.pickFiles('Files', [
        await drawPdf('W-9 Lumen Design.pdf', 'W-9'),
        await drawScan('Lumen'),
      ]);
      await device.waitForText('W-9 Lumen Design.pdf');
      await capture('composer');
      await device.pressControl('Send comment');
      await device.waitUntilStable(1500);
      await device.scrollToText('scan.jpg');
      await capture('comment');
    },
  },
];
