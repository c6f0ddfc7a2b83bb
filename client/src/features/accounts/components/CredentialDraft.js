import { createContext, useRef } from 'react';

export const CredentialDraftContext = createContext(null);

/** Holds the e-mail address and password that the signed-out screens share, only in memory. */
export function CredentialDraftProvider({ children }) {
  const draftRef = useRef({ email: '', password: '' });
  return <CredentialDraftContext value={draftRef}>{children}</CredentialDraftContext>;
}
