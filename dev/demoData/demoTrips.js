import { getRelativeDate } from '../api/trips.js';

export function defineLegs(rows) {
  return rows.map(([destinationName, countryCode, lat, lng, timezone, dayCount, transport]) => ({
    destinationName,
    countryCode,
    lat,
    lng,
    timezone,
    dayCount,
    transport,
  }));
}

function defineTrip({ startDayOffset, legs, ...fields }) {
  const legFields = defineLegs(legs);
  return {
    ...fields,
    type: fields.memberNames.length > 1 ? 'group' : 'solo',
    startDate: getRelativeDate(startDayOffset, legFields[0].timezone),
    legs: legFields,
  };
}

/** `memberNames` are keys of DEMO_ACCOUNTS; the first owns the trip. */
export const DEMO_TRIPS = {
  kyoto: defineTrip({
    tripId: 'demo-kyoto',
    title: 'A slow week in Kyoto',
    memberNames: ['maya'],
    startDayOffset: -3,
    styleTags: ['Culture', 'Food'],
    legs: [['Kyoto', 'JP', 35.021, 135.754, 'Asia/Tokyo', 7]],
  }),
  lisbon: defineTrip({
    tripId: 'demo-lisbon',
    title: 'Lisbon for Leo’s 30th',
    memberNames: ['maya', 'leo', 'priya', 'tomas', 'hana', 'noor'],
    startDayOffset: 18,
    styleTags: ['Food', 'Culture', 'Nightlife'],
    legs: [['Lisbon', 'PT', 38.725, -9.15, 'Europe/Lisbon', 5]],
  }),
  asia: defineTrip({
    tripId: 'demo-asia',
    title: 'The long way to Hawaii',
    memberNames: ['maya', 'leo', 'noor'],
    startDayOffset: 96,
    styleTags: ['Adventure', 'Budget'],
    legs: [
      ['Bangkok', 'TH', 13.754, 100.501, 'Asia/Bangkok', 4],
      ['Siem Reap', 'KH', 13.362, 103.861, 'Asia/Phnom_Penh', 4, 'bus'],
      ['Hanoi', 'VN', 21.025, 105.841, 'Asia/Ho_Chi_Minh', 6, 'flight'],
      ['Singapore', 'SG', 1.29, 103.85, 'Asia/Singapore', 3, 'flight'],
      ['Ubud', 'ID', -8.51, 115.265, 'Asia/Makassar', 7, 'flight'],
    ],
  }),
  iceland: defineTrip({
    tripId: 'demo-iceland',
    title: 'Iceland’s south coast',
    memberNames: ['maya', 'hana'],
    startDayOffset: -367,
    styleTags: ['Nature', 'Adventure'],
    legs: [
      ['Reykjavík', 'IS', 64.135, -21.895, 'Atlantic/Reykjavik', 2],
      ['Vík', 'IS', 63.419, -19.006, 'Atlantic/Reykjavik', 2, 'car'],
    ],
  }),
  oaxaca: defineTrip({
    tripId: 'demo-oaxaca',
    title: 'Eating through Oaxaca',
    memberNames: ['priya'],
    startDayOffset: -24,
    styleTags: ['Food'],
    legs: [['Oaxaca', 'MX', 17.061, -96.725, 'America/Mexico_City', 3]],
  }),
  georgia: defineTrip({
    tripId: 'demo-georgia',
    title: 'Tbilisi to the high Caucasus',
    memberNames: ['noor', 'tomas'],
    startDayOffset: -58,
    styleTags: ['Adventure', 'Nature'],
    legs: [
      ['Tbilisi', 'GE', 41.694, 44.834, 'Asia/Tbilisi', 2],
      ['Stepantsminda', 'GE', 42.657, 44.643, 'Asia/Tbilisi', 2, 'bus'],
    ],
  }),
};
