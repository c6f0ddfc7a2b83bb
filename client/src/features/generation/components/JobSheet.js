import { useState } from 'react';
import { Button } from '../../../components/Button';
import { showErrorNotice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { EmptyState, OfflineState } from '../../../components/States';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { getErrorMessage } from '../../../services/errorMessages';
import { ItineraryPreview, PackingPreview } from './previews';

const VIEWS_BY_KIND = {
  itinerary: { title: 'Suggested itinerary', Preview: ItineraryPreview },
  packing: { title: 'Suggested packing list', Preview: PackingPreview },
};
const INITIAL_PROGRESS = 0.1;

function FailureState({ job, onRetry, onDismiss }) {
  const [isRetrying, setIsRetrying] = useState(false);
  async function retryJob() {
    setIsRetrying(true);
    await onRetry(job.input.options).catch(showErrorNotice);
    setIsRetrying(false);
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="No suggestions this time"
      message={`${getErrorMessage({ reason: job?.reason ?? 'ai-job-expired' })} Your trip hasn’t changed.`}
      action={
        job && { label: 'Retry', variant: 'primary', isLoading: isRetrying, onPress: retryJob }
      }
    >
      <Button variant="plain" label="Start over" onPress={onDismiss} />
    </EmptyState>
  );
}

function PendingState({ progress = 0, onDismiss }) {
  if (!useIsOnline()) return <OfflineState message="Your suggestions appear when you reconnect." />;
  return (
    <>
      <EmptyState
        icon="sparkles"
        title="Thinking it through…"
        message="This takes up to 30 seconds. You can close this and come back."
      />
      <ProgressBar label="Progress" value={Math.max(progress, INITIAL_PROGRESS)} max={1} />
      <Button variant="plain" label="Stop waiting" onPress={onDismiss} />
    </>
  );
}

export function JobSheet({ tripId, kind, jobId, onRetry, onDismiss, onClose }) {
  const { data: job, error } = useLiveDocument(`trips/${tripId}/aiJobs/${jobId}`);
  const { title, Preview } = VIEWS_BY_KIND[kind];
  const status = error ? 'failed' : (job?.status ?? 'pending');

  function finishJob() {
    onClose();
    onDismiss();
  }

  if (status === 'done') {
    return (
      <Preview
        tripId={tripId}
        result={job.result}
        title={title}
        onFinish={finishJob}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {status === 'pending' && <PendingState progress={job?.progress} onDismiss={onDismiss} />}
      {status === 'failed' && <FailureState job={job} onRetry={onRetry} onDismiss={onDismiss} />}
    </Sheet>
  );
}
