import { createApp } from '@roamfold/client/src/app/createApp';
import { useEffect, useState } from 'react';
import { createDevServices } from './createDevServices';
import { DevPanelHandle } from './DevPanelHandle';

/**
 * Tests and benchmarks pass options: `credentials` to sign in before the first screen,
 * `isPanelHidden`, `onServicesCreated` to instrument the services before their first use, and
 * `navigationRef` to open screens.
 */
export function createDevApp({
  credentials,
  isPanelHidden,
  onServicesCreated,
  navigationRef,
} = {}) {
  const services = createDevServices();
  onServicesCreated?.(services);
  const App = createApp(services, {
    Overlay: isPanelHidden ? undefined : DevPanelHandle,
    navigationRef,
  });
  if (!credentials) return App;

  const signInPromise = services.auth.signIn(credentials.email, credentials.password);
  return function SignedInApp() {
    const [isSignedIn, setIsSignedIn] = useState(false);
    useEffect(() => {
      signInPromise.then(() => setIsSignedIn(true));
    }, []);
    return isSignedIn ? <App /> : null;
  };
}
