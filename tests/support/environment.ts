import type { ServiceAddresses } from '../../dev/services/ServiceAddresses';

function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`Environment variable ${name} is not set. Run this test with "npm test".`);
  }
  return value;
}

/** Returns the addresses of the services that `npm test` started. */
export function getTestAddresses(): ServiceAddresses {
  return JSON.parse(requireVariable('FOOTING_ADDRESSES'));
}

export function getAdminUrl(): string {
  return requireVariable('FOOTING_ADMIN_URL');
}

/** Returns the path of the file that receives the functions' logs. */
export function getLogPath(): string {
  return requireVariable('FOOTING_LOG_PATH');
}
