import { confirmAction } from '../../components/Dialog';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useServices } from '../../hooks/useServices';
import { createId } from '../../services/ids';
import { JobSheet } from './JobSheet';
import { OptionsSheet } from './OptionsSheet';

const CONSENT_DIALOG = {
  title: 'Send trip details to an AI service?',
  message:
    'It receives the destinations, the dates and what you chose or typed here. It never receives names, bookings or your journal.',
  confirmLabel: 'Agree and generate',
};

export function GenerationSheet({ tripId, kind, jobId, onJobChange, onClose }) {
  const { backend } = useServices();
  const [hasConsented, setHasConsented] = useDeviceValue('generationConsent');

  async function startJob(options) {
    if (!hasConsented && !(await confirmAction(CONSENT_DIALOG))) return;
    setHasConsented(true);
    const newJobId = createId();
    await backend.call('startGeneration', { tripId, jobId: newJobId, kind, options });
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
