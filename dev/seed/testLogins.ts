export interface TestLogin {
  email: string;
  description: string;
}

/** The seeded accounts. They sign in with the code that arrives in the development mail inbox. */
export const TEST_LOGINS = {
  client: { email: 'client@footing.test', description: 'Maya Chen, two companies' },
  newClient: { email: 'new-client@footing.test', description: 'Alex Rivera, an empty company' },
  accountant: { email: 'accountant@footing.test', description: 'Dana Okafor, staff' },
  admin: { email: 'admin@footing.test', description: 'Priya Shah, firm admin' },
} satisfies Record<string, TestLogin>;

export type LoginName = keyof typeof TEST_LOGINS;
