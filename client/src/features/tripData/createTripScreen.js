import { useNavigation } from '@react-navigation/native';
import { ChangedTextContext } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { useTextRecovery } from './hooks/useTextRecovery';
import { useOpenTrip } from './hooks/useTrip';

function MissingTripState({ availability }) {
  const navigation = useNavigation();
  if (availability === 'unavailable') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title="This trip isn’t available"
        message="It was deleted, or you’re not one of its members."
        action={{ label: 'Back to trips', onPress: () => navigation.popToTop() }}
      />
    );
  }
  return (
    <LoadingState offlineMessage="This trip isn’t on your device yet. It opens once you reconnect." />
  );
}

/** Keeps a trip live, and renders `children` only while its content is available. */
function TripGate({ tripId, title, children }) {
  const availability = useOpenTrip(tripId);
  const recoverText = useTextRecovery(tripId);
  if (availability === 'ready') {
    return <ChangedTextContext value={recoverText}>{children}</ChangedTextContext>;
  }
  return (
    <Screen title={title}>
      <MissingTripState availability={availability} />
    </Screen>
  );
}

/** Makes a screen that renders `Content` with its route's params once the trip is available. */
export function createTripScreen(title, Content) {
  return function TripScreen({ route: { params }, navigation }) {
    return (
      <TripGate tripId={params.tripId} title={title}>
        <Content key={params.tripId} {...params} navigation={navigation} />
      </TripGate>
    );
  };
}
