import type { Company } from '@footing/domain/companies/types';
import type { User } from '@footing/domain/users/types';
import { buildUser } from '../fixtures/builders';
import { CompanySeed } from './CompanySeed';
import { generateRecords, type RecordCounts } from './generateRecords';
import { addDocuments } from './northwind/addDocuments';
import { addMessages } from './northwind/addMessages';
import { addTodos } from './northwind/addTodos';
import { addTransactions } from './northwind/addTransactions';
import { getMonthName, getPastTime } from './relativeDates';
import { SeededRandom } from './SeededRandom';
import { TEST_LOGINS, type LoginName } from './testLogins';

export interface DemoData {
  users: Record<LoginName, User>;
  /** The company that has records of every kind. */
  northwind: CompanySeed;
  /** The company of the `newClient` login. */
  emptyCompany: CompanySeed;
  /** Every company, including those two. */
  companies: CompanySeed[];
}

interface CompanyDefinition {
  company: Partial<Company>;
  client: Partial<User>;
  counts: RecordCounts;
  /** Only the client's messages are unread. */
  messages: [author: 'client' | 'accountant', body: string, hoursAgo: number][];
}

function listCompanyDefinitions(): CompanyDefinition[] {
  return [
    {
      company: { name: 'Kelp Bio' },
      client: { displayName: 'Ravi Menon', email: 'ravi@kelp.example' },
      counts: { submittedTodoCount: 3, answeredCount: 7 },
      messages: [
        ['client', 'I answered all of your questions.', 2.2],
        ['client', 'One more update for the books:', 2.1],
        ['client', 'The SAFE closed on Tuesday', 2],
      ],
    },
    {
      company: { name: 'Fern Health', timeZone: 'America/New_York' },
      client: { displayName: 'Jo Lindqvist', email: 'jo@fern.example' },
      counts: { submittedTodoCount: 1, answeredCount: 2, todoCount: 1 },
      messages: [['client', 'We signed the new lease today.', 70]],
    },
    {
      company: { name: 'Orbit Robotics', timeZone: 'America/Chicago' },
      client: { displayName: 'Theo Brandt', email: 'theo@orbit.example' },
      counts: { overdueTodoCount: 2, flaggedCount: 11 },
      messages: [['accountant', 'Got it, thank you', 46]],
    },
    {
      company: { name: 'Tandem AI', currency: 'CAD', lastRemindedAt: getPastTime(0, 0.3) },
      client: { displayName: 'Noor Haddad', email: 'noor@tandem.example' },
      counts: { todoCount: 1, transactionCount: 8 },
      messages: [['accountant', `${getMonthName(1)} is closed.`, 120]],
    },
    {
      company: { name: 'Marlow Books', status: 'inactive' },
      client: { displayName: 'Iris Marlow', email: 'iris@marlow.example' },
      counts: { todoCount: 1, completedTodoCount: 2, transactionCount: 6 },
      messages: [['accountant', 'Your final return is filed. All the best!', 900]],
    },
  ];
}

function buildCompanySeed(
  definition: CompanyDefinition,
  accountant: User,
  random: SeededRandom,
): CompanySeed {
  const seed = new CompanySeed(definition.company, buildUser(definition.client), accountant);
  generateRecords(seed, random, definition.counts);
  for (const [author, body, hoursAgo] of definition.messages) {
    const readBy = author === 'client' ? [seed.client.id] : seed.getMemberIds();
    seed.addMessage(seed[author], { body, readBy, createdAt: getPastTime(0, hoursAgo) });
  }
  return seed;
}

async function buildNorthwind(client: User, accountant: User, random: SeededRandom): Promise<CompanySeed> {
  const seed = new CompanySeed({ name: 'Northwind Labs' }, client, accountant);
  const invitedUser = buildUser({ email: 'sam@northwind.example', displayName: '', firstSignedInAt: null });
  seed.addMember(invitedUser, { invitedAt: getPastTime(3) });
  await addTodos(seed);
  await addTransactions(seed);
  await addDocuments(seed);
  await addMessages(seed);
  generateRecords(seed, random, { transactionCount: 50, completedTodoCount: 4 });
  return seed;
}

/** Builds the demo firm, dated relative to today and with new ids on each call. */
export async function buildDemoData(): Promise<DemoData> {
  const random = new SeededRandom(1);
  const users: DemoData['users'] = {
    client: buildUser({ email: TEST_LOGINS.client.email, displayName: 'Maya Chen' }),
    newClient: buildUser({ email: TEST_LOGINS.newClient.email, displayName: 'Alex Rivera' }),
    accountant: buildUser({
      email: TEST_LOGINS.accountant.email,
      displayName: 'Dana Okafor',
      role: 'accountant',
    }),
    admin: buildUser({ email: TEST_LOGINS.admin.email, displayName: 'Priya Shah', role: 'admin' }),
  };
  const { accountant } = users;

  const northwind = await buildNorthwind(users.client, accountant, random);
  const holdings = new CompanySeed({ name: 'Northwind Holdings' }, users.client, accountant);
  generateRecords(holdings, random, { transactionCount: 8, completedTodoCount: 2 });
  const emptyCompany = new CompanySeed(
    { name: 'Juniper Coffee', createdAt: getPastTime(1) },
    users.newClient,
    accountant,
  );
  const otherCompanies = listCompanyDefinitions().map(definition =>
    buildCompanySeed(definition, accountant, random),
  );

  return {
    users,
    northwind,
    emptyCompany,
    companies: [northwind, holdings, emptyCompany, ...otherCompanies],
  };
}

/** Returns a deep copy with the same ids. */
export function cloneDemoData(demo: DemoData): DemoData {
  const copy = structuredClone(demo);
  // structuredClone keeps shared references, but not classes.
  copy.companies.forEach(company => Object.setPrototypeOf(company, CompanySeed.prototype));
  return copy;
}
