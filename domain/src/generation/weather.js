import { listItineraryDays } from '../itinerary/index.js';

/** January to December in the northern hemisphere: hot, mild, cold or wet. */
const CLIMATE_BANDS = [
  { maxLatitude: 8, months: 'hhhhhhhhhhhh' },
  { maxLatitude: 23.5, months: 'hhhhhwwwwhhh' },
  { maxLatitude: 40, months: 'mmmmmhhhhmmm' },
  { maxLatitude: 47, months: 'ccmmmhhhmmmc' },
  { maxLatitude: 60, months: 'cccmmmmmmmcc' },
  { maxLatitude: 72, months: 'cccccmmmcccc' },
  { maxLatitude: 90, months: 'cccccccccccc' },
];
const WEATHER_BY_LETTER = { h: 'hot', m: 'mild', c: 'cold', w: 'wet' };

function estimateDayWeather({ date, leg: { lat } }) {
  if (lat === null) return 'mixed';
  const monthIndex = (Number(date.slice(5, 7)) - 1 + (lat < 0 ? 6 : 0)) % 12;
  const { months } = CLIMATE_BANDS.find(({ maxLatitude }) => Math.abs(lat) <= maxLatitude);
  return WEATHER_BY_LETTER[months[monthIndex]];
}

/** A default from each day's month and latitude. It is "mixed" when the days differ. */
export function estimateWeather(trip) {
  const estimates = [...new Set(listItineraryDays(trip, {}).map(estimateDayWeather))];
  return estimates.length === 1 ? estimates[0] : 'mixed';
}
