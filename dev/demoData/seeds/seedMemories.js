import { uploadPhoto } from '../../api/photos.js';
import { getRelativeDate } from '../../api/trips.js';
import { drawPicture } from '../pictures/drawPicture.js';

/** Rows are [title, startDayOffset, cover, destinationName, countryCode, lat, lng, timezone, dayCount]. */
// prettier-ignore
const EARLIER_TRIPS = [
  ['Midsummer in Lofoten', -200, 'sunset water stacks', 'Svolvær', 'NO', 68.234, 14.568, 'Europe/Oslo', 9],
  ['Over the Atlas', -460, 'golden houses', 'Marrakesh', 'MA', 31.634, -8, 'Africa/Casablanca', 6],
  ['Walking in Patagonia', -780, 'day water pines', 'El Chaltén', 'AR', -49.332, -72.886, 'America/Argentina/Rio_Gallegos', 16],
];

/** Earlier trips of Maya's, which fill her map and the years under Past. */
export async function seedMemories({ api, accounts: { maya } }) {
  for (const [title, startDayOffset, cover, ...legFields] of EARLIER_TRIPS) {
    const [destinationName, countryCode, lat, lng, timezone, dayCount] = legFields;
    const tripId = await api.createTrip(maya, {
      title,
      type: 'solo',
      startDate: getRelativeDate(startDayOffset),
      legs: [{ destinationName, countryCode, lat, lng, timezone, dayCount }],
    });
    const coverKey = await uploadPhoto(maya, await drawPicture(cover, title));
    await maya.pushMutation(tripId, 'setTripCover', { coverKey });
  }
}
