import { createChunkRoutes } from '../chunkRoutes';
import { settingsRoutes } from '../settings/routes';

const loadScreens = () => import('./lazyScreens');

export const signedOutRoutes = [
  ...createChunkRoutes(loadScreens, {
    SignIn: 'sign-in',
    SignUp: 'sign-up',
    PasswordReset: 'reset-password',
  }),
  ...settingsRoutes.filter(({ name }) => ['Privacy', 'CommunityRules'].includes(name)),
];

export async function loadProfileSetupScreen() {
  return (await loadScreens()).ProfileSetupScreen;
}
