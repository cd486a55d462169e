import { getFileKey } from '@footing/domain/documents/fileKeys';
import { generateId } from '../../dev/fixtures/builders';

/** Each caller's relation to the company in the request. The admin and the outsiders have no membership in it. */
export const CALLERS = [
  'signedOut',
  'outsideClient',
  'outsideAccountant',
  'removedAccountant',
  'client',
  'accountant',
  'admin',
];

const SIGNED_IN = CALLERS.filter(caller => caller !== 'signedOut');
const FIRM_STAFF = ['outsideAccountant', 'accountant', 'admin'];
const MEMBERS = ['client', 'accountant'];
const CLIENT = ['client'];
const UPLOADER = ['client'];
const ACCOUNTANT = ['accountant'];
const ADMIN = ['admin'];

const LEDGER_FIELDS = {
  date: '2024-03-04',
  payee: 'Hosting',
  amountCents: -100,
  currency: 'USD',
  account: 'Checking',
};

const LEDGER_FILE = {
  fileBase64: Buffer.from(
    'Date,Description,Amount\n2024-03-04,Hosting,-129.00\n2024-03-05,Deposit,80.00',
  ).toString('base64'),
  options: { accountName: 'Checking' },
};

/** A callable that an inactive company refuses. `buildRequest` takes the ids of `seedFixture` and the caller. */
function defineWrite(allowedCallers, buildRequest) {
  return { allowedCallers, buildRequest, requiresActiveCompany: true };
}

function defineCall(allowedCallers, buildRequest) {
  return { allowedCallers, buildRequest, requiresActiveCompany: false };
}

function addCompanyId(buildFields = () => ({})) {
  return (ids, caller) => ({ companyId: ids.companyId, ...buildFields(ids, caller) });
}

function addEnvelope(buildPayload) {
  return addCompanyId((ids, caller) => ({ mutationId: generateId(), ...buildPayload(ids, caller) }));
}

function buildCompanyFields() {
  return { name: `Harbor Books ${generateId()}`, currency: 'USD', timeZone: 'America/Chicago' };
}

function requestFile(idName) {
  return ids => ({ fileKey: getFileKey({ companyId: ids.companyId, id: ids[idName] }) });
}

/** Who may call each callable, and a request that succeeds for them. One fixture serves all, in this order. */
export const CALLABLE_TABLE = {
  requestCode: defineCall(CALLERS, ids => ({ email: ids.clientEmail })),
  verifyCode: {
    ...defineCall(CALLERS, ids => ({ email: ids.spareClientEmail, code: '000000' })),
    allowedOutcome: 'sign-in-code-expired',
  },
  getAccountStatus: defineCall(CALLERS, ids => ({ userId: ids.spareClientId })),
  getServerTime: defineCall(SIGNED_IN, () => ({})),

  remindClient: defineWrite(ACCOUNTANT, addCompanyId()),
  updateTodo: defineWrite(
    ACCOUNTANT,
    addEnvelope(ids => ({
      todoId: ids.todoId,
      fields: { title: 'Lease', assigneeUserId: ids.spareClientId },
    })),
  ),
  transitionTodo: defineWrite(
    MEMBERS,
    addEnvelope(({ todoId }, caller) => ({
      todoId,
      toStatus: caller === 'client' ? 'submitted' : 'in_progress',
      statusVersion: 0,
      nextStep: null,
    })),
  ),
  deleteTodo: defineWrite(
    ACCOUNTANT,
    addEnvelope(ids => ({ todoId: ids.spareTodoId })),
  ),
  markCommentsRead: defineCall(
    MEMBERS,
    addEnvelope(ids => ({ commentIds: [ids.commentId] })),
  ),
  markMessagesRead: defineCall(
    MEMBERS,
    addEnvelope(ids => ({ messageIds: [ids.messageId] })),
  ),

  startRecurrence: defineWrite(
    ACCOUNTANT,
    addEnvelope(({ todoId }) => ({ todoId, recurrenceId: generateId(), frequency: 'monthly' })),
  ),
  stopRecurrence: defineWrite(
    ACCOUNTANT,
    addEnvelope(({ recurrenceId }) => ({ recurrenceId })),
  ),
  createTodoTemplate: defineCall(FIRM_STAFF, ({ templateId }) => ({
    templateId,
    fields: { name: templateId.slice(0, 8), title: 'Lease', description: '', nextStep: '' },
  })),
  updateTodoTemplate: defineCall(FIRM_STAFF, ({ templateId }) => ({ templateId, fields: { title: 'Deed' } })),
  deleteTodoTemplate: defineCall(FIRM_STAFF, ({ templateId }) => ({ templateId })),
  createStarterTemplates: defineCall(FIRM_STAFF, () => ({})),

  editTransaction: defineWrite(
    MEMBERS,
    addEnvelope(({ transactionId, categoryId, dimensionId }) => ({
      transactionId,
      fields: { description: 'Servers', categoryId, dimensionId },
      editedAt: 1,
    })),
  ),
  answerFlag: defineWrite(
    CLIENT,
    addEnvelope(({ transactionId }) => ({ transactionId, flagVersion: 1, answer: 'Servers' })),
  ),
  transitionFlags: defineWrite(
    ACCOUNTANT,
    addEnvelope(ids => ({
      targets: [{ transactionId: ids.manualTransactionId, flagVersion: 0 }],
      toState: 'flagged',
      question: 'What is this for?',
    })),
  ),
  createTransaction: defineWrite(
    ACCOUNTANT,
    addEnvelope(() => ({ externalId: generateId(), fields: LEDGER_FIELDS })),
  ),
  correctTransaction: defineWrite(
    ACCOUNTANT,
    addEnvelope(ids => ({ transactionId: ids.manualTransactionId, fields: { payee: 'Hosting' } })),
  ),
  deleteTransaction: defineWrite(
    ACCOUNTANT,
    addEnvelope(ids => ({ transactionId: ids.manualTransactionId })),
  ),
  importTransactions: defineWrite(
    ACCOUNTANT,
    addCompanyId(({ categoryId }) => ({
      transactions: [{ ...LEDGER_FIELDS, externalId: 'TX-1', categoryId }],
    })),
  ),

  previewLedgerImport: defineWrite(
    ACCOUNTANT,
    addCompanyId(() => LEDGER_FILE),
  ),
  startLedgerImport: defineWrite(
    ACCOUNTANT,
    addCompanyId(({ importId }) => ({ ...LEDGER_FILE, importId, fileName: 'march.csv', replacements: [] })),
  ),
  importLedgerBatch: defineWrite(
    ACCOUNTANT,
    addCompanyId(({ importId }) => ({ importId })),
  ),
  undoLedgerImport: defineWrite(
    ACCOUNTANT,
    addCompanyId(({ importId }) => ({ importId })),
  ),
  getLedgerHistory: defineCall(ACCOUNTANT, addCompanyId()),
  exportTransactions: defineCall(
    MEMBERS,
    addCompanyId(() => ({ scope: { type: 'all' }, cursor: null })),
  ),
  confirmLedgerExport: defineCall(
    ACCOUNTANT,
    addCompanyId(() => ({ startedAt: 1 })),
  ),
  exportDocuments: defineCall(
    MEMBERS,
    addCompanyId(() => ({ period: { type: 'taxYear', taxYear: 2023 } })),
  ),

  getUploadTargets: defineWrite(UPLOADER, requestFile('pendingDocumentId')),
  abortUpload: defineWrite(UPLOADER, requestFile('pendingDocumentId')),
  completeUpload: defineWrite(UPLOADER, requestFile('documentId')),
  getDownloadUrl: defineCall(MEMBERS, requestFile('documentId')),
  linkDocument: defineWrite(
    MEMBERS,
    addEnvelope(({ documentId, todoId, transactionId }) => ({
      documentId,
      links: { todoId, transactionId },
    })),
  ),
  deleteDocument: defineWrite(
    UPLOADER,
    addEnvelope(ids => ({ documentId: ids.pendingDocumentId })),
  ),
  setDocumentsProcessed: defineWrite(
    ACCOUNTANT,
    addEnvelope(ids => ({ documentIds: [ids.documentId], isProcessed: true })),
  ),

  createCompany: defineCall(ADMIN, () => ({
    ...buildCompanyFields(),
    companyId: generateId(),
    sourceCompanyId: null,
  })),
  updateCompany: defineCall(ADMIN, addCompanyId(buildCompanyFields)),
  saveCategory: defineWrite(
    ADMIN,
    addCompanyId(ids => ({ id: ids.categoryId, name: 'Rent', code: '7000' })),
  ),
  saveDimension: defineWrite(
    ADMIN,
    addCompanyId(ids => ({ id: ids.dimensionId, name: 'Sales', type: 'department' })),
  ),
  setClassificationArchived: defineWrite(
    ADMIN,
    addCompanyId(ids => ({ collection: 'categories', id: ids.categoryId, archived: true })),
  ),
  inviteMember: defineWrite(
    ADMIN,
    addCompanyId(() => ({ email: `${generateId()}@footing.test`, role: 'client' })),
  ),
  resendInvitation: defineWrite(
    ADMIN,
    addCompanyId(ids => ({ userId: ids.spareClientId, invitationSentAt: null })),
  ),
  removeMember: defineCall(
    ADMIN,
    addCompanyId(ids => ({ userId: ids.spareClientId })),
  ),
  setCompanyStatus: defineCall(
    ADMIN,
    addCompanyId(() => ({ status: 'inactive' })),
  ),
  setAdminRole: defineCall(ADMIN, ids => ({ userId: ids.accountantId, isAdmin: true })),
  offboardAccountant: defineCall(ADMIN, ids => ({ userId: ids.accountantId, successorUserId: ids.adminId })),

  deleteAccount: defineCall(SIGNED_IN, () => ({})),
};

export const CALLABLES = Object.entries(CALLABLE_TABLE).map(([name, entry]) => ({
  name,
  allowedOutcome: 'success',
  ...entry,
}));
