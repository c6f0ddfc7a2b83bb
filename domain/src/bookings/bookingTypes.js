export const BOOKING_KINDS = ['flight', 'lodging', 'reservation', 'map', 'link'];
export const TRANSPORT_MODES = ['train', 'bus', 'ferry'];

/** A type selects a form and a card: the kinds, plus the reservation that has a transport mode. */
export const BOOKING_TYPES = ['flight', 'lodging', 'transport', 'reservation', 'map', 'link'];

export function getBookingType({ kind, transportMode }) {
  return kind === 'reservation' && transportMode ? 'transport' : kind;
}

/** Whether a booking of `type` starts in one place and ends in another. */
export function hasTwoEnds(type) {
  return type === 'flight' || type === 'transport';
}
