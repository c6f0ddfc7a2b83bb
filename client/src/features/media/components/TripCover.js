import { MapCover } from '../../../components/map/MapCover';
import { Photo } from '../../../components/media/Photo';

/** The cover photo of a trip or merged journey, or its map. `children` are drawn on top. */
export function TripCover({ trip, ...coverProps }) {
  const coverKey = (trip.parts ?? [trip]).find((part) => part.coverKey)?.coverKey;
  return coverKey ? (
    <Photo mediaKey={coverKey} {...coverProps} />
  ) : (
    <MapCover places={trip.legs} {...coverProps} />
  );
}
