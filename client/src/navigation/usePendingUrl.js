import { APPLE_RETURN_PATH } from '@roamfold/domain/appleSignIn';
import { getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../hooks/useServices';
import { clearInviteUrl, reconcileInviteUrl } from './inviteUrlStorage';

/** Returns the latest link that arrived before the account was ready, and a function to clear it. */
export function usePendingUrl(accountStatus) {
  const { storage } = useServices();
  const [pendingUrl, setPendingUrl] = useState(getLinkingURL);
  const isReady = accountStatus === 'ready';
  const isSigningIn = ['signedOut', 'needsProfile'].includes(accountStatus);

  useEffect(() => {
    if (isReady) return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // Android also reports the end of Apple sign-in as a link.
      if (!url.includes(APPLE_RETURN_PATH)) setPendingUrl(url);
    });
    return () => subscription.remove();
  }, [isReady]);

  useEffect(() => {
    if (!isSigningIn) return undefined;
    let isCurrent = true;
    reconcileInviteUrl(storage, pendingUrl).then((url) => isCurrent && setPendingUrl(url));
    return () => {
      isCurrent = false;
    };
  }, [isSigningIn, pendingUrl, storage]);

  function clearPendingUrl() {
    setPendingUrl(null);
    clearInviteUrl(storage);
  }

  return [pendingUrl, clearPendingUrl];
}
