import { formatDistance, getRouteDistanceKm } from '@roamfold/domain/geo';
import { formatCount, joinDetails } from '@roamfold/domain/text';
import { formatDateRange, getDayCount } from '@roamfold/domain/time';

const MAX_LISTED_BOOKING_COUNT = 20;

export const TRANSPORT_OPTIONS = [
  { value: 'flight', label: 'Flight', icon: 'airplane-outline' },
  { value: 'train', label: 'Train', icon: 'train-outline' },
  { value: 'bus', label: 'Bus', icon: 'bus-outline' },
  { value: 'ferry', label: 'Ferry', icon: 'boat-outline' },
  { value: 'car', label: 'Car', icon: 'car-outline' },
  { value: 'bicycle', label: 'Bike', icon: 'bicycle-outline' },
  { value: 'walk', label: 'On foot', icon: 'walk-outline' },
];

/** Returns the `{ icon, text }` of the way from `previousLeg` to `leg`. */
export function describeTransfer(previousLeg, leg, unknownTransportText) {
  const option = TRANSPORT_OPTIONS.find(({ value }) => value === leg.transport);
  const distanceKm = getRouteDistanceKm([previousLeg, leg]);
  const text = joinDetails(
    option?.label ?? unknownTransportText,
    distanceKm > 0 && formatDistance(distanceKm),
  );
  return { icon: option?.icon ?? 'arrow-down', text };
}

export function describeDates({ startDate, endDate }) {
  const dayCount = getDayCount(startDate, endDate);
  return `${formatDateRange(startDate, endDate)} · ${formatCount(dayCount, 'day')}`;
}

/** Takes `getJourneyProgress`'s result. Returns null for a journey that is over. */
export function describeProgress({ status, daysUntilStart, dayNumber, dayCount }) {
  if (status === 'planning') return daysUntilStart === 1 ? 'Tomorrow' : `In ${daysUntilStart} days`;
  return status === 'ongoing' ? `Day ${dayNumber} of ${dayCount}` : null;
}

/** Takes `previewReplan`'s result, with the new `startDate`. */
export function describeReplan(preview) {
  const { redatedItemCount, merges, misfitBookings, partShifts, isDetached } = preview;
  const bookingLines = misfitBookings.map(({ title }) => `• ${title}`);
  const omittedLines = bookingLines.splice(MAX_LISTED_BOOKING_COUNT);
  if (omittedLines.length > 0) bookingLines.push(`and ${omittedLines.length} more`);
  return [
    describeDates(preview),
    redatedItemCount > 0 && `${formatCount(redatedItemCount, 'item')} will get a new date.`,
    ...merges.map(
      ({ itemCount, targetDay: { dayIndex, leg } }) =>
        `${formatCount(itemCount, 'item')} from removed days will move to Day ${dayIndex + 1} in ${leg.destinationName}.`,
    ),
    isDetached && 'This part won’t start the day after the previous one ends.',
    partShifts.length > 0 &&
      `${formatCount(partShifts.length, 'later part')} will move to follow on.`,
    bookingLines.length > 0 &&
      ['These bookings keep their dates and no longer fit:', ...bookingLines].join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
