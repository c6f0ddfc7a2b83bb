import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/**
 * Returns `{ status, userId, email, providerIds, profile }`, where `profile` is the live
 * `users/{userId}` document. On every signed-in screen `status` is `ready` and all fields are set.
 */
export function useAccount() {
  return useContext(AccountContext);
}
