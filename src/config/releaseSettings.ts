// Babel replaces each variable with its value at build time, after metro.config.js has validated it.
declare const process: {
  env: {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: string;
    EXPO_PUBLIC_FIREBASE_API_KEY: string;
    EXPO_PUBLIC_PRIVACY_POLICY_URL: string;
  };
};

export const releaseSettings = {
  firebaseOptions: {
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  },
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
};
