import { Screen } from '../../../components/Screen';
import { EmptyState, LoadingState } from '../../../components/States';

/** Stands in for a screen whose entry is still loading, not on the device, or gone. */
export function MissingEntryScreen({ isMissing }) {
  return (
    <Screen title="Journal entry">
      {isMissing ? (
        <EmptyState
          icon="book-outline"
          tone="neutral"
          title="This entry isn’t available"
          message="Its author deleted it or made it private."
        />
      ) : (
        <LoadingState
          rowCount={1}
          rowHeight={320}
          offlineMessage="This entry opens once you reconnect."
        />
      )}
    </Screen>
  );
}
