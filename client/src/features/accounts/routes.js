import { settingsRoutes } from '../settings/routes';

export const signedOutRoutes = [
  {
    name: 'SignIn',
    path: 'sign-in',
    loadScreen: async () => (await import('./lazyScreens')).SignInScreen,
  },
  {
    name: 'SignUp',
    path: 'sign-up',
    loadScreen: async () => (await import('./lazyScreens')).SignUpScreen,
  },
  {
    name: 'PasswordReset',
    path: 'reset-password',
    loadScreen: async () => (await import('./lazyScreens')).PasswordResetScreen,
  },
  ...settingsRoutes.filter(({ name }) => ['Privacy', 'CommunityRules'].includes(name)),
];

export async function loadProfileSetupScreen() {
  return (await import('./lazyScreens')).ProfileSetupScreen;
}
