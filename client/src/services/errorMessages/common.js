function formatRetryDelay(retryAfterMs) {
  const minuteCount = Math.ceil(retryAfterMs / 60_000);
  return minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
}

export const commonMessages = {
  offline: 'This needs a connection. Try again when you are back online.',
  unreachable: 'We couldn’t reach Roamfold. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  'signed-out': 'Please sign in again.',
  'account-deleted': 'This account has been deleted.',
  'account-suspended': 'This account has been suspended.',
  'profile-required': 'Finish setting up your profile first.',
  'permission-denied': 'You don’t have access to this.',
  'invalid-input': ({ message }) => message,
  'rate-limited': ({ retryAfterMs }) =>
    `Too many tries. Please try again in ${formatRetryDelay(retryAfterMs)}.`,
};
