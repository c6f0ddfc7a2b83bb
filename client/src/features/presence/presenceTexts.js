import { formatTimeAgo } from '@roamfold/domain/time';

export function describeEditors([{ name }, ...otherEditors]) {
  return otherEditors.length > 0
    ? `${name} and ${otherEditors.length} more are editing`
    : `${name} is editing`;
}

export function describePresence(trip, presence, now) {
  // Presence is unknown offline, and is not written while a trip has one member.
  if (!presence) return 'Not here now';
  if (!presence.isPresent) return `Last seen ${formatTimeAgo(presence.lastSeenAt, now)}`;
  const dayIndex = trip.dayIds.indexOf(presence.dayId);
  return `Here now · ${dayIndex < 0 ? (presence.tab ?? 'trip') : `Day ${dayIndex + 1}`}`;
}
