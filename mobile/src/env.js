// Expo inlines a setting only where its name is written out in full. env.template describes them.
export default {
  firebase: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  operator: {
    name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  },
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
};
