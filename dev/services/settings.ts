import type { EnvironmentSettingName, SecretName } from '../../functions/src/core/settings';
import { getFunctionUrl, getServiceUrl, type ServiceAddresses } from './ServiceAddresses';

export function buildSettings(addresses: ServiceAddresses): Record<EnvironmentSettingName, string> {
  return {
    MAIL_FROM: 'Footing <no-reply@footing.test>',
    FIRM_NAME: 'Alder & Finch',
    APP_LINK_URL: getFunctionUrl(addresses, 'openApp'),
    IOS_INSTALL_URL: 'https://footing.test/ios',
    ANDROID_INSTALL_URL: 'https://footing.test/android',
    OBJECT_STORE_ENDPOINT: getServiceUrl(addresses, 'objectStore'),
    OBJECT_STORE_BUCKET: 'footing',
    OBJECT_STORE_REGION: 'us-east-1',
    OBJECT_STORE_ACCESS_KEY_ID: 'development-access-key',
  };
}

export function buildSecrets({ host, ports }: ServiceAddresses): Record<SecretName, string> {
  return {
    SMTP_URL: `smtp://${host}:${ports.smtp}`,
    SIGN_IN_CODE_KEY: 'development-sign-in-code-key-0123456789',
    OBJECT_STORE_SECRET_ACCESS_KEY: 'development-secret-key',
  };
}

/** Returns the variables that point firebase-admin and the code in functions/src at the local services. */
export function buildEnvironment(addresses: ServiceAddresses): Record<string, string> {
  const { projectId, host, ports } = addresses;
  return {
    ...buildSettings(addresses),
    ...buildSecrets(addresses),
    GCLOUD_PROJECT: projectId,
    FIREBASE_CONFIG: JSON.stringify({ projectId }),
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    // Without it, Google's auth library probes the Compute Engine metadata server.
    METADATA_SERVER_DETECTION: 'none',
  };
}
