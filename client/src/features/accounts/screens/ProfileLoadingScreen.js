import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/States';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { AUTH_TIMEOUT_MS } from '../../../services/authRequest';
import { useTheme } from '../../../styles/theme';

/** Shown between sign-in and the first profile snapshot. The listener reconnects by itself. */
export function ProfileLoadingScreen() {
  const { auth } = useServices();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), AUTH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !hasTimedOut) {
    return (
      <ActivityIndicator
        aria-label="Signing in"
        size="large"
        color={colors.primary}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title="Sign-in needs a connection"
      message="We’ll carry on as soon as we can reach Roamfold."
      action={{ label: 'Sign out', variant: 'secondary', onPress: auth.signOut }}
    />
  );
}
