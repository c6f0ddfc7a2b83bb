export const accountMessages = {
  'wrong-credentials': 'Wrong e-mail address or password.',
  'wrong-password': 'That isn’t your current password.',
  'apple-failed': 'Apple couldn’t confirm that it’s you. Please try again.',
  'apple-mismatch': 'Use the Apple Account that you signed up with.',
  'recent-sign-in-required': 'Your confirmation expired. Please try again.',
  'invalid-email': 'Enter a valid e-mail address.',
  'email-taken': 'This e-mail address already has an account. Sign in instead.',
  'weak-password': 'Choose a stronger password.',
  'account-disabled': 'This account has been disabled.',
  'auth-rate-limited': 'Too many tries. Wait a few minutes, or reset your password.',
  'auth-unreachable': 'Sign-in needs a connection. Check yours and try again.',
  'handle-taken': 'That handle is taken. Try another.',
};
