import { createContext, useContext, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { createId } from '../services/ids';
import { createSession } from './createSession';

const SessionContext = createContext(null);

/** Returns the signed-in user's `createSession` result. */
export function useSession() {
  return useContext(SessionContext);
}

/** Renders `children` once the user's stored state has loaded. */
export function SessionProvider({ services, userId, children }) {
  const [session, setSession] = useState(null);

  useEffect(() => {
    const nextSession = createSession({ services, userId, clientId: createId() });
    nextSession.start().then(() => nextSession.context.scope.isClosed || setSession(nextSession));
    return nextSession.stop;
  }, [services, userId]);

  if (session?.userId !== userId) return null;
  return (
    <SessionContext value={session}>
      <Provider store={session.store}>{children}</Provider>
    </SessionContext>
  );
}
