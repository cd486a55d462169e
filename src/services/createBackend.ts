import { createAccountService } from './accountService';
import { createAdminService } from './adminService';
import { createAuthService } from './authService';
import type { Backend } from './Backend';
import { callFunction, sendCallableRequest, type ServerConnection } from './callFunction';
import { FirestoreConnection } from './FirestoreConnection';
import { createOwnerWriteService } from './ownerWriteService';
import { createReplicaService } from './replicaService';

/** Does not start Firebase: the first request or subscription does. */
export function createBackend(connection: ServerConnection): Backend {
  const database = new FirestoreConnection(connection.getFirebase);

  return {
    auth: createAuthService(connection),
    account: createAccountService(database, connection),
    admin: createAdminService(database),
    replica: createReplicaService(database),
    ownerWrites: createOwnerWriteService(database),
    callFunction: (name, request, options) => callFunction(connection, name, request, options),
    callMutation: (name, request) => sendCallableRequest(connection, name, request),
    setNetworkEnabled: isEnabled => database.setNetworkEnabled(isEnabled),
    terminateFirestore: () => database.terminateInstance(),
    resetFirestore: () => database.resetInstance(),
  };
}
