import { getServiceUrl } from '../../../dev/services/ServiceAddresses';
import {
  callAs,
  callMutation,
  generatePdf,
  getIdToken,
  getTestAddresses,
  seedCompany,
  seedStoredDocument,
  updateRecord,
} from '../../support/server';

// Direct writes are in tests/rules, as the role `removedMember`.
describe('a removed member who still holds a valid token', () => {
  let seeded;
  let fileKey;

  async function readTodo() {
    const addresses = getTestAddresses();
    const documentsUrl = `${getServiceUrl(addresses, 'firestore')}/v1/projects/${addresses.projectId}/databases/(default)/documents`;
    const headers = { Authorization: `Bearer ${await getIdToken(seeded.client)}` };
    return fetch(`${documentsUrl}/todos/${seeded.todos[0].id}`, { headers });
  }

  beforeAll(async () => {
    seeded = await seedCompany({ records: { todos: [{}] } });
    ({ fileKey } = await seedStoredDocument(seeded, await generatePdf()));
    expect((await readTodo()).status).toBe(200);
    await updateRecord('memberships', `${seeded.company.id}_${seeded.client.id}`, { removedAt: Date.now() });
  });

  it('cannot read', async () => {
    expect((await readTodo()).status).toBe(403);
  });

  it('cannot write', async () => {
    const payload = { todoId: seeded.todos[0].id, toStatus: 'submitted', statusVersion: 0, nextStep: null };

    const call = callMutation(seeded.client, 'transitionTodo', seeded.company.id, payload);

    await expect(call).rejects.toMatchObject({ code: 'not-a-member' });
  });

  it('cannot download', async () => {
    await expect(callAs(seeded.client, 'getDownloadUrl', { fileKey })).rejects.toMatchObject({
      code: 'not-a-member',
    });
  });
});
