import type { Company } from '@footing/domain/companies/types';
import type { CollectionName, RecordsByCollection } from '@footing/domain/records/collections';
import type { User } from '@footing/domain/users/types';
import {
  buildCategory,
  buildComment,
  buildCompany,
  buildDimension,
  buildDocument,
  buildMessage,
  buildTodo,
  buildTodoRecurrence,
  buildTransaction,
  buildUser,
  buildUserMembership,
} from '../../dev/fixtures/builders';
import { callAdmin } from './admin/callAdmin';

type ContentCollectionName = Exclude<CollectionName, 'memberships'>;

export type SeededRecords = { [Name in ContentCollectionName]: RecordsByCollection[Name][] };
export type RecordOverrides = { [Name in ContentCollectionName]?: Partial<RecordsByCollection[Name]>[] };

export interface SeededCompany {
  company: Company;
  accountant: User;
  client: User;
  otherMembers: User[];
}

/** A user that was seeded before joins as they are. Any other value holds the overrides of a new user. */
type UserOption = Partial<User>;

export interface CompanyOptions {
  company?: Partial<Company>;
  accountant?: UserOption;
  client?: UserOption;
  otherMembers?: UserOption[];
  records?: RecordOverrides | ((seededCompany: SeededCompany) => RecordOverrides);
}

const seededUserIds = new Set<string>();

/** Creates an Auth user and its `users` document, without a membership. */
export async function seedUser(overrides: UserOption = {}): Promise<User> {
  const user = buildUser(overrides);
  if (!seededUserIds.has(user.id)) {
    seededUserIds.add(user.id);
    await Promise.all([callAdmin('createAuthUsers', [user]), callAdmin('writeRecords', { users: [user] })]);
  }
  return user;
}

export function seedAdmin(overrides: Partial<User> = {}): Promise<User> {
  return seedUser({ role: 'admin', displayName: 'Priya Raman', ...overrides });
}

function buildRecords(
  { company, accountant, client }: SeededCompany,
  overrides: RecordOverrides,
): SeededRecords {
  const {
    todos = [],
    todoRecurrences = [],
    comments = [],
    transactions = [],
    categories = [],
    dimensions = [],
    documents = [],
    messages = [],
  } = overrides;
  const companyId = company.id;
  return {
    todos: todos.map(fields => buildTodo({ createdBy: accountant.id, ...fields, companyId })),
    todoRecurrences: todoRecurrences.map(fields =>
      buildTodoRecurrence({ createdBy: accountant.id, ...fields, companyId }),
    ),
    comments: comments.map(fields => buildComment({ authorUserId: client.id, ...fields, companyId })),
    transactions: transactions.map(fields =>
      buildTransaction({ updatedBy: accountant.id, ...fields, companyId }),
    ),
    categories: categories.map(fields => buildCategory({ ...fields, companyId })),
    dimensions: dimensions.map(fields => buildDimension({ ...fields, companyId })),
    documents: documents.map(fields => buildDocument({ uploaderId: client.id, ...fields, companyId })),
    messages: messages.map(fields => buildMessage({ authorUserId: client.id, ...fields, companyId })),
  };
}

/** Adds records to a seeded company and brings its summaries up to date. */
export async function seedRecords(
  seededCompany: SeededCompany,
  overrides: RecordOverrides,
): Promise<SeededRecords> {
  const records = buildRecords(seededCompany, overrides);
  await callAdmin('writeRecords', records);
  await callAdmin('recomputeCompanySummaries', seededCompany.company.id);
  return records;
}

/** Creates a company with an accountant, a client, their memberships and their summaries. */
export async function seedCompany(options: CompanyOptions = {}): Promise<SeededCompany & SeededRecords> {
  const { otherMembers: otherMemberOptions = [], records: overrides = {} } = options;
  const [accountant, client, ...otherMembers] = await Promise.all([
    seedUser({ role: 'accountant', displayName: 'Daniel Okafor', ...options.accountant }),
    seedUser({ role: 'client', displayName: 'Maya Chen', ...options.client }),
    ...otherMemberOptions.map(member => seedUser({ displayName: 'Sam Rivera', ...member })),
  ]);
  const company = buildCompany(options.company);
  const seededCompany = { company, accountant, client, otherMembers };
  const memberships = [accountant, client, ...otherMembers].map(user =>
    buildUserMembership(user, { companyId: company.id, acceptedAt: user.firstSignedInAt }),
  );
  const records = buildRecords(
    seededCompany,
    typeof overrides === 'function' ? overrides(seededCompany) : overrides,
  );

  await callAdmin('writeRecords', { companies: [company], memberships, ...records });
  await callAdmin('recomputeCompanySummaries', company.id);
  return { ...seededCompany, ...records };
}
