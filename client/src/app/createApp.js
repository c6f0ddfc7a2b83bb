import { useSyncExternalStore } from 'react';
import { createAccountStore } from '../features/accounts/accountStore';
import { AccountContext } from '../hooks/useAccount';
import { ServicesContext } from '../hooks/useServices';
import { RootNavigator } from '../navigation/RootNavigator';
import { AppFrame } from './AppFrame';

/**
 * Returns the root component. `Overlay` is drawn above every screen, signed in or not, and
 * `navigationRef` receives the current navigation container.
 */
export function createApp(services, { Overlay, navigationRef } = {}) {
  const accountStore = createAccountStore(services);
  return function App() {
    const account = useSyncExternalStore(accountStore.subscribe, accountStore.getAccount);
    return (
      <ServicesContext value={services}>
        <AccountContext value={account}>
          <AppFrame>
            <RootNavigator ref={navigationRef} />
            {Overlay && <Overlay />}
          </AppFrame>
        </AccountContext>
      </ServicesContext>
    );
  };
}
