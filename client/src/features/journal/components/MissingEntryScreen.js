import { Screen } from '../../../components/Screen';
import { EmptyState, OfflineState, SkeletonList } from '../../../components/States';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** Stands in for a screen whose entry is still loading, not on the device, or gone. */
export function MissingEntryScreen({ isMissing }) {
  const isOnline = useIsOnline();
  return (
    <Screen title="Journal entry">
      {isMissing && (
        <EmptyState
          icon="book-outline"
          tone="neutral"
          title="This entry isn’t available"
          message="Its author deleted it or made it private."
        />
      )}
      {!isMissing && isOnline && <SkeletonList rowCount={1} rowHeight={320} />}
      {!isMissing && !isOnline && <OfflineState message="This entry opens once you reconnect." />}
    </Screen>
  );
}
