import { launchAs, pressButton, pressText } from './app';

export async function openImport() {
  await pressButton('New');
  await pressText('Import ledger file');
}

export async function pickLedgerFile(seeded, content) {
  const device = await launchAs(seeded.accountant);
  device.pickers.queueResult('files', [await device.createPickedFile('march.csv', content)]);
  await openImport();
  await pressButton('Choose a file');
  return device;
}
