import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { createLazyComponent } from '../../../components/createLazyComponent';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { sizes } from '../../../styles/tokens';

const GenerationSheet = createLazyComponent(
  async () => (await import('./GenerationSheet')).GenerationSheet,
  { fallback: null },
);

/** `kind` is "itinerary" or "packing". The open job's id stays on the device until it is resolved. */
export function GenerateButton({ tripId, kind, isInToolbar = false, style }) {
  const [isOpen, setIsOpen] = useState(false);
  const [jobId, setJobId] = useDeviceValue(`generationJob:${tripId}:${kind}`);
  const isNarrow = useWindowDimensions().width < sizes.narrowWindowWidth;
  const label = jobId ? 'Suggestions' : 'Generate';
  const buttonProps = { icon: 'sparkles', label, style, onPress: () => setIsOpen(true) };
  return (
    <>
      {isInToolbar && isNarrow ? (
        <IconButton {...buttonProps} variant={jobId ? 'primary' : 'secondary'} />
      ) : (
        <Chip {...buttonProps} isSelected={Boolean(jobId)} />
      )}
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
