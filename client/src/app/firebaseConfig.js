/** Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions, so each is written out. */
export function readFirebaseConfig() {
  const entries = [
    ['apiKey', 'EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY],
    ['projectId', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID],
    ['appId', 'EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID],
  ].map(([key, variableName, value]) => ({ key, variableName, value: value?.trim() }));
  return {
    firebaseConfig: Object.fromEntries(entries.map(({ key, value }) => [key, value])),
    missingVariableNames: entries.filter(({ value }) => !value).map((entry) => entry.variableName),
  };
}
