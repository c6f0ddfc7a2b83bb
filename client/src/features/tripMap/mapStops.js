import { hasPosition } from '@roamfold/domain/geo';
import { getPlaceDetail } from '@roamfold/domain/itinerary';
import { listEntryPhotos } from '@roamfold/domain/journalViews';
import { joinDetails } from '@roamfold/domain/text';
import { formatLocalDateTime } from '@roamfold/domain/time';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/media/Photo';

/** A stop is a `TripMap` marker with a `placeName` and a `detail` line. Numbers match the itinerary. */
export function listPlanStops({ items }) {
  return items
    .map(({ id, lat, lng, title, time, placeName }, index) => ({
      id,
      lat,
      lng,
      placeName,
      label: title,
      number: index + 1,
      detail: joinDetails(time, getPlaceDetail({ title, placeName })),
    }))
    .filter(hasPosition);
}

function convertRowToStop({ tripId, entry }) {
  const { id, lat, lng, placeName, takenAt } = entry;
  const [photo] = listEntryPhotos(entry);
  return {
    id,
    lat,
    lng,
    placeName,
    label: placeName ?? 'Journal entry',
    detail: formatLocalDateTime(takenAt),
    entryParams: { tripId, entryId: id },
    content: photo ? (
      <Photo mediaKey={photo.key} thumbhash={photo.thumbhash} style={StyleSheet.absoluteFill} />
    ) : (
      <Icon name="book-outline" color="primary" />
    ),
  };
}

/** Returns the stops of journal `rows` (newest first) in the order of travel. */
export function listJournalStops(rows) {
  return rows
    .filter(({ entry }) => hasPosition(entry))
    .map(convertRowToStop)
    .reverse();
}
