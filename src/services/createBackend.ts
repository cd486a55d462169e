import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createAccountService } from './accountService';
import { createAdminService } from './adminService';
import { createAuthService } from './authService';
import type { Backend } from './Backend';
import { callFunction, sendCallableRequest, type ServerConnection } from './callFunction';
import { createOwnerWriteService } from './ownerWriteService';
import { createReplicaService } from './replicaService';

/** Does not start Firebase: the first method call does. */
export function createBackend(connection: ServerConnection): Backend {
  let isNetworkEnabled = true;

  return {
    auth: createAuthService(connection),
    account: createAccountService(connection),
    admin: createAdminService(connection),
    replica: createReplicaService(connection),
    ownerWrites: createOwnerWriteService(connection),
    callFunction: (name, request, options) => callFunction(connection, name, request, options),
    callMutation: (name, request) => sendCallableRequest(connection, name, request),
    setNetworkEnabled: isEnabled => {
      // Enabling an enabled network opens a second listen stream, which fails the SDK for good (assertion ca9).
      if (isEnabled === isNetworkEnabled) {
        return;
      }
      isNetworkEnabled = isEnabled;
      const { firestore } = connection.getFirebase();
      void (isEnabled ? enableNetwork(firestore) : disableNetwork(firestore));
    },
  };
}
