import { getMembershipId } from '@footing/domain/companies/membership';
import { COLLECTION_NAMES } from '@footing/domain/records/collections';
import { generateId } from '../../dev/fixtures/builders';
import { runCallable } from '../support/runCallable';
import {
  queryRecords,
  readRecord,
  seedAdmin,
  seedCompany,
  seedStoredDocument,
  updateRecord,
} from '../support/server';
import { CALLABLE_TABLE } from './callableTable';

const SERVER_COLLECTION_NAMES = ['ledgerImports', 'ledgerExports', 'documentArchives', 'uploadSessions'];

/** Seeds a company with a record of every kind, and a user for each of CALLERS. Its records hold `secretText`. */
export async function seedFixture() {
  const secretText = generateId();
  const todoId = generateId();
  const [admin, otherCompany, seeded] = await Promise.all([
    seedAdmin(),
    seedCompany(),
    seedCompany({
      company: { name: secretText },
      otherMembers: [{ role: 'accountant' }, { role: 'client' }],
      records: {
        todos: [{ id: todoId, title: secretText, dueDate: '2099-01-31' }, { title: secretText }],
        todoRecurrences: [{}],
        comments: [{ todoId, body: secretText }],
        messages: [{ body: secretText }],
        categories: [{ name: secretText }],
        dimensions: [{ name: secretText }],
        documents: [{ fileName: secretText, status: 'pending' }],
        transactions: [
          { payee: secretText, flagState: 'flagged', flagVersion: 1 },
          { payee: secretText, source: 'manual' },
        ],
      },
    }),
  ]);
  const { company, client, accountant, otherMembers, transactions } = seeded;
  const [removedAccountant, spareClient] = otherMembers;
  const document = await seedStoredDocument(seeded, Buffer.from('%PDF-1.7'), {
    fileName: secretText,
    taxYear: 2023,
  });
  const ids = {
    companyId: company.id,
    adminId: admin.id,
    accountantId: accountant.id,
    clientEmail: client.email,
    spareClientId: spareClient.id,
    spareClientEmail: spareClient.email,
    todoId,
    spareTodoId: seeded.todos[1].id,
    recurrenceId: seeded.todoRecurrences[0].id,
    templateId: generateId(),
    commentId: seeded.comments[0].id,
    messageId: seeded.messages[0].id,
    categoryId: seeded.categories[0].id,
    dimensionId: seeded.dimensions[0].id,
    transactionId: transactions[0].id,
    manualTransactionId: transactions[1].id,
    importId: generateId(),
    documentId: document.id,
    pendingDocumentId: seeded.documents[0].id,
  };
  await runCallable('startLedgerImport', accountant.id, {
    ...CALLABLE_TABLE.startLedgerImport.buildRequest(ids),
    fileName: secretText,
  });
  await updateRecord('memberships', getMembershipId(company.id, removedAccountant.id), {
    removedAt: Date.now(),
  });

  const users = {
    signedOut: null,
    outsideClient: otherCompany.client,
    outsideAccountant: otherCompany.accountant,
    removedAccountant,
    client,
    accountant,
    admin,
  };
  return { secretText, ids, users };
}

/** Reads everything of the fixture that a callable could change, except the summaries, which triggers write. */
export async function readFixtureData({ ids: { companyId, accountantId, templateId } }) {
  const records = await Promise.all([
    readRecord('companies', companyId),
    readRecord('users', accountantId),
    readRecord('todoTemplates', templateId),
    ...[...COLLECTION_NAMES, ...SERVER_COLLECTION_NAMES].map(name => queryRecords(name, { companyId })),
  ]);
  return records.flat();
}

/** Resolves `success` or the error code as the outcome, and everything that the caller received as text. */
export function attemptCall(user, name, request) {
  return runCallable(name, user?.id ?? null, request).then(
    result => ({ outcome: 'success', responseText: JSON.stringify(result) }),
    error => ({ outcome: error.details.code, responseText: JSON.stringify(error) }),
  );
}
