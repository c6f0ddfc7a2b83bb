import { EmptyState, ErrorState, OfflineState, SkeletonList } from '../../../components/States';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/errorMessages';

export function isUnavailableError(error) {
  return Boolean(error?.reason?.endsWith('-unavailable'));
}

/** Stands in for data that has not loaded. `subject` starts a sentence, as in "The feed". */
export function LoadState({ query: { error, isFetching, refetch }, subject, ...skeletonProps }) {
  const isOnline = useIsOnline();
  if (isUnavailableError(error)) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title="Not available"
        message={getErrorMessage(error)}
      />
    );
  }
  if (!isOnline) {
    return <OfflineState message={`${subject} needs a connection. It loads when you reconnect.`} />;
  }
  if (error && !isFetching) {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} />;
  }
  return <SkeletonList {...skeletonProps} />;
}
