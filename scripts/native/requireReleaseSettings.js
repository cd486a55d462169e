const RELEASE_SETTINGS = [
  { name: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID', pattern: /^[a-z][a-z0-9-]+$/, format: 'a Firebase project id' },
  { name: 'EXPO_PUBLIC_FIREBASE_API_KEY', pattern: /^\S+$/, format: 'a Firebase web API key' },
  { name: 'EXPO_PUBLIC_PRIVACY_POLICY_URL', pattern: /^https:\/\/\S+$/, format: 'an https:// URL' },
];

/** Returns the release settings in `environment`, or throws an error that names each missing or invalid one. */
function requireReleaseSettings(environment) {
  const errorMessages = RELEASE_SETTINGS.flatMap(({ name, pattern, format }) => {
    const value = environment[name];
    if (!value) {
      return [`${name} is not set`];
    }
    return pattern.test(value) ? [] : [`${name}=${JSON.stringify(value)} is not ${format}`];
  });
  if (errorMessages.length > 0) {
    throw new Error(`Invalid release settings (see .env.example): ${errorMessages.join('; ')}`);
  }
  return Object.fromEntries(RELEASE_SETTINGS.map(({ name }) => [name, environment[name]]));
}

module.exports = { requireReleaseSettings };
