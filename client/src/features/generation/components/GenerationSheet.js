import { confirmAction } from '../../../components/Dialog';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useServices } from '../../../hooks/useServices';
import { createId } from '../../../services/ids';
import { requestJob } from '../requestJob';
import { JobSheet } from './JobSheet';
import { OptionsSheet } from './OptionsSheet';

const CONSENT_DIALOG = {
  title: 'Send trip details to an AI service?',
  message:
    'It receives the destinations, the dates and what you chose or typed here. It never receives names, bookings or your journal.',
  confirmLabel: 'Agree and generate',
};

export function GenerationSheet({ tripId, kind, jobId, onJobChange, onClose }) {
  const services = useServices();
  const [hasConsented, setHasConsented] = useDeviceValue('generationConsent');
  // A failed call may still create its job, so the next attempt reuses the id and finds that job.
  const [unconfirmedJobId, setUnconfirmedJobId] = useDeviceValue(
    `unconfirmedGenerationJob:${tripId}:${kind}`,
  );

  async function startJob(options) {
    if (!hasConsented && !(await confirmAction(CONSENT_DIALOG))) return;
    setHasConsented(true);
    const newJobId = unconfirmedJobId ?? createId();
    setUnconfirmedJobId(newJobId);
    await requestJob(services, { tripId, jobId: newJobId, kind, options });
    setUnconfirmedJobId(null);
    onJobChange(newJobId);
  }

  if (!jobId)
    return <OptionsSheet tripId={tripId} kind={kind} onSubmit={startJob} onClose={onClose} />;
  return (
    <JobSheet
      tripId={tripId}
      kind={kind}
      jobId={jobId}
      onRetry={startJob}
      onDismiss={() => onJobChange(null)}
      onClose={onClose}
    />
  );
}
