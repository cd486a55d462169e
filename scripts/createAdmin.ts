import { initializeApp } from 'firebase-admin/app';
import { getErrorDetails } from '@footing/domain/errors';
import { emailSchema } from '@footing/domain/validation';
import { createUser, requireCompatibleRole, setUserRole } from '../functions/src/admin/users';
import { findUserByEmail } from '../functions/src/auth/findUserByEmail';
import { getDatabase } from '../functions/src/core/firebase';

const USAGE = 'Usage: GCLOUD_PROJECT=PROJECT_ID npm run admin:create -- EMAIL';

function parseEmailArgument(args: string[]): string {
  if (args.length !== 1) {
    throw new Error(USAGE);
  }
  if (!emailSchema.isValidSync(args[0])) {
    throw new Error(`EMAIL=${args[0]} is not an e-mail address. ${USAGE}`);
  }
  return emailSchema.cast(args[0]);
}

/** Creates the user or promotes them. Resolves false if they are already an admin. */
function grantAdminRole(email: string): Promise<boolean> {
  return getDatabase().runTransaction(async transaction => {
    const user = await findUserByEmail(email, transaction);
    if (user?.role === 'admin') {
      return false;
    }
    if (user) {
      await requireCompatibleRole(user, 'admin', transaction);
      setUserRole(user.id, 'admin', transaction);
    } else {
      createUser(email, 'admin', transaction);
    }
    return true;
  });
}

async function main(): Promise<void> {
  const email = parseEmailArgument(process.argv.slice(2));
  // Without it the SDK falls back to gcloud's default project, which can be another one.
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) {
    throw new Error(`Setting name=GCLOUD_PROJECT is missing or empty. ${USAGE}`);
  }
  initializeApp({ projectId });

  const isGranted = await grantAdminRole(email);
  console.log(`${email} is ${isGranted ? 'now' : 'already'} an admin of ${projectId}, and can sign in.`);
}

main().catch((error: Error) => {
  const isClient = getErrorDetails(error).code === 'user-is-client';
  console.error(isClient ? 'EMAIL belongs to a client, and a client cannot also be staff.' : error.message);
  process.exitCode = 1;
});
