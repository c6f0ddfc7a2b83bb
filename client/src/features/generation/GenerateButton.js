import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { createLazyComponent } from '../../components/createLazyComponent';
import { useDeviceValue } from '../../hooks/useDeviceValue';

const GenerationSheet = createLazyComponent(
  async () => (await import('./GenerationSheet')).GenerationSheet,
  { fallback: null },
);

/** `kind` is "itinerary" or "packing". The open job's id stays on the device until it is resolved. */
export function GenerateButton({ tripId, kind, style }) {
  const [isOpen, setIsOpen] = useState(false);
  const [jobId, setJobId] = useDeviceValue(`generationJob:${tripId}:${kind}`);
  return (
    <>
      <Chip
        icon="sparkles"
        label={jobId ? 'Suggestions' : 'Generate'}
        isSelected={Boolean(jobId)}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <GenerationSheet
          tripId={tripId}
          kind={kind}
          jobId={jobId}
          onJobChange={setJobId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
