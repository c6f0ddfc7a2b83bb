import { formatCount } from '@roamfold/domain/text';
import { Banner } from '../../../components/Banner';

function describeRedaction({ code, bookingTitle }) {
  const booking = bookingTitle ? `the booking “${bookingTitle}”` : 'an earlier booking';
  return `“${code}” is the confirmation code of ${booking}.`;
}

/** Tells an author which codes are hidden. `nextStep` is what to do after correcting a booking. */
export function RedactionBanner({ redactions, titlePrefix = 'Others see', nextStep, style }) {
  if (redactions.length === 0) return null;
  const remedy = `Not a code? Clear it in the booking and ${nextStep}.`;
  return (
    <Banner
      tone="accent"
      icon="eye-off-outline"
      title={`${titlePrefix} ••• in place of ${formatCount(redactions.length, 'code')}`}
      message={[...redactions.map(describeRedaction), remedy].join('\n')}
      style={style}
    />
  );
}
