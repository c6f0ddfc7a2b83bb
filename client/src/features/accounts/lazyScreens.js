export { PasswordResetScreen } from './screens/PasswordResetScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
