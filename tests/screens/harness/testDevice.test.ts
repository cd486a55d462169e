import { doc, getDocFromServer } from 'firebase/firestore';
import { callFunction } from '../../../src/services/callFunction';
import { createTestDevice } from '../../support/createTestDevice';
import { generatePdf, seedCompany, seedStoredDocument, seedUser } from '../../support/server';

describe('TestDevice', () => {
  it('keeps the Firebase session for the next process', async () => {
    const user = await seedUser();
    const device = await createTestDevice();

    await device.signInAs(user);

    const snapshot = await getDocFromServer(
      doc(device.dependencies.getFirebase().createFirestore(), 'users', user.id),
    );
    expect(snapshot.get('email')).toBe(user.email);
  });

  it('fails a call while the network is unreachable', async () => {
    const device = await createTestDevice();

    device.network.setReachable(false);

    await expect(callFunction(device.dependencies, 'getServerTime', {})).rejects.toMatchObject({
      code: 'offline',
    });
  });

  it('downloads a seeded document through the production FileStore', async () => {
    const seededCompany = await seedCompany();
    const document = await seedStoredDocument(seededCompany, await generatePdf());
    const device = await createTestDevice();
    await device.signInAs(seededCompany.client);
    const { fileStore, localFiles } = device.dependencies;

    await localFiles.downloadFile(await fileStore.getUrl(document.fileKey), 'statement.pdf');

    expect(await localFiles.computeSha256(localFiles.getUri('statement.pdf'))).toBe(document.sha256);
  });
});
