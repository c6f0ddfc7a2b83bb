// One chunk: these screens share their layout, and code shared by two chunks loads at launch.
export { PasswordResetScreen } from './screens/PasswordResetScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
