import { clearServices } from '../../dev/services/clearServices';
import { getTestAddresses } from './environment';

/** Deletes every document, Auth user and mail. Only a file in tests/exclusive may call it. */
export async function clearEmulators(): Promise<void> {
  const { testPath } = expect.getState();
  if (!testPath?.includes('/tests/exclusive/')) {
    throw new Error(`testPath=${testPath} is not in tests/exclusive, so other files share its emulators`);
  }
  await clearServices(getTestAddresses());
}
