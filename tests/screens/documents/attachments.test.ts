import { screen } from '@testing-library/react-native';
import { generatePdfBytes } from '../../../dev/fixtures/fileContents';
import { launchAs, pressButton, pressTab, typeText } from '../../support/app';
import { pickFile, waitForDocuments } from '../../support/documentSteps';
import { queryRecords, seedCompany, waitUntil } from '../../support/server';

it('refuses the 11th file of one upload', async () => {
  const device = await launchAs((await seedCompany()).client);
  const pickedFiles = await Promise.all(
    Array.from({ length: 11 }, (_, index) =>
      device.createPickedFile(`${index + 1}.pdf`, generatePdfBytes(100 + index)),
    ),
  );
  device.pickers.queueResult('files', pickedFiles);
  await pressButton('Upload bill');

  await pressButton('Files');

  expect(await screen.findByText('You can send up to 10 files at a time.')).toBeOnTheScreen();
  expect(screen.getByText(/^Not added: 11\.pdf/)).toBeOnTheScreen();
});

it('sends a message with its attachment', async () => {
  const seeded = await seedCompany();
  const device = await launchAs(seeded.client);
  await pressTab(/^Messages/);
  await pressButton('Add attachment');
  await pickFile(device, 'Lease.pdf');
  await screen.findByText('Lease.pdf');
  await typeText('Message your team', 'Signed today');

  await pressButton('Send message');

  const [attachment] = await waitForDocuments(seeded, { status: 'uploaded' });
  const message = await waitUntil(
    async () => (await queryRecords('messages', { companyId: seeded.company.id }))[0],
  );
  expect(message).toMatchObject({ body: 'Signed today', attachmentIds: [attachment.id] });
});
