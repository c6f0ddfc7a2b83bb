import { createLazyComponent } from '../components/createLazyComponent';
import { CredentialDraftProvider } from '../features/accounts/components/CredentialDraft';
import { DeletedAccountSignOut } from '../features/accounts/components/DeletedAccountSignOut';
import { loadProfileSetupScreen, signedOutRoutes } from '../features/accounts/routes';
import { ProfileLoadingScreen } from '../features/accounts/screens/ProfileLoadingScreen';
import { useAccount } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { SessionProvider } from '../store/SessionProvider';
import { createSignedOutLinking } from './linking';
import { SignedInNavigator } from './SignedInNavigator';
import { StackContainer } from './StackContainer';
import { usePendingUrl } from './usePendingUrl';

const LAZY_OPTIONS = { fallback: null };
const ProfileSetupScreen = createLazyComponent(loadProfileSetupScreen, LAZY_OPTIONS);
const signedOutLinking = createSignedOutLinking(signedOutRoutes);
const signedOutScreens = signedOutRoutes.map(({ name, loadScreen }) => ({
  name,
  component: createLazyComponent(loadScreen, LAZY_OPTIONS),
}));

export function RootNavigator({ ref }) {
  const services = useServices();
  const { status, userId } = useAccount();
  const [pendingUrl, clearPendingUrl] = usePendingUrl(status);

  if (status === 'restoring') return null;
  if (status === 'signedOut') {
    return (
      <CredentialDraftProvider>
        <StackContainer
          ref={ref}
          screens={signedOutScreens}
          linkingConfig={signedOutLinking.config}
        />
      </CredentialDraftProvider>
    );
  }
  if (status === 'loadingProfile') return <ProfileLoadingScreen />;
  if (status === 'needsProfile') return <ProfileSetupScreen />;
  return (
    <SessionProvider key={userId} services={services} userId={userId}>
      {status === 'deleted' ? (
        <DeletedAccountSignOut />
      ) : (
        <SignedInNavigator ref={ref} initialUrl={pendingUrl} onReady={clearPendingUrl} />
      )}
    </SessionProvider>
  );
}
