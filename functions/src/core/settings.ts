export type EnvironmentSettingName =
  | 'MAIL_FROM'
  | 'FIRM_NAME'
  | 'APP_LINK_URL'
  | 'IOS_INSTALL_URL'
  | 'ANDROID_INSTALL_URL'
  | 'OBJECT_STORE_ENDPOINT'
  | 'OBJECT_STORE_BUCKET'
  | 'OBJECT_STORE_REGION'
  | 'OBJECT_STORE_ACCESS_KEY_ID';

/** A function receives a secret only if its `secrets` option lists the name. */
export type SecretName = 'SMTP_URL' | 'SIGN_IN_CODE_KEY' | 'OBJECT_STORE_SECRET_ACCESS_KEY';

/** Call it inside a handler: settings are absent while the CLI loads the functions for deployment. */
export function findSetting(name: EnvironmentSettingName | SecretName): string | null {
  return process.env[name]?.trim() || null;
}

/** Like `findSetting`, but throws if the setting is missing or empty. */
export function getSetting(name: EnvironmentSettingName | SecretName): string {
  const value = findSetting(name);
  if (!value) {
    throw new Error(`Setting name=${name} is missing or empty; see docs/deployment.md`);
  }
  return value;
}
