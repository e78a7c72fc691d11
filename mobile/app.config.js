const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_OPERATOR_NAME',
  'EXPO_PUBLIC_SUPPORT_EMAIL',
  // Without it an Android build works, but never gets a push token.
  ...(process.env.EAS_BUILD_PLATFORM === 'android' ? ['GOOGLE_SERVICES_JSON'] : []),
];

export default ({ config }) => {
  const missing = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
  if (missing.length > 0) {
    throw new Error(`These settings are missing: ${missing.join(', ')}. See env.template.`);
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
  };
};
