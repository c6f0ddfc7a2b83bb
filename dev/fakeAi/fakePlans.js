import { listPackingEssentials, suggestPackingCategory } from '@roamfold/domain/packing';

const ITEM_COUNTS_BY_PACE = { relaxed: 3, balanced: 5, packed: 7 };
const DISTRICTS = [
  'Old Town',
  'Riverside',
  'Market Quarter',
  'Hilltop',
  'East End',
  'Garden District',
  'Station Quarter',
];

/** Interest to `[title, venue, note]`. */
const ACTIVITIES_BY_INTEREST = {
  Food: [
    ['Graze at the covered market', 'market', 'Go hungry and bring cash.'],
    ['Cooking class', 'cookery school', 'Book a day ahead.'],
  ],
  History: [
    ['Guided history walk', 'square', 'About two hours.'],
    ['City museum', 'museum', 'Start on the top floor.'],
  ],
  Art: [
    ['Gallery visit', 'gallery', 'Often closed on Mondays.'],
    ['Street art trail', 'murals', null],
  ],
  Nature: [
    ['Botanical garden', 'garden', 'Shadiest before noon.'],
    ['Ridge walk', 'trail', 'Carry water.'],
  ],
  Shopping: [['Browse the flea market', 'flea market', 'Haggling is expected.']],
  Nightlife: [['Live music', 'music hall', 'Arrive early for a table.']],
  Beaches: [['Swim and sunbathe', 'lido', 'Towels can be hired.']],
  Family: [['Hands-on science centre', 'science centre', 'Good for a rainy spell.']],
};
const GENERAL_ACTIVITIES = [
  ['Coffee and pastries', 'café', null],
  ['Wander the back streets', 'lanes', 'No plan needed.'],
  ['Climb to the viewpoint', 'viewpoint', 'Best in low light.'],
  ['Eat where the locals do', 'tavern', 'Ask for the dish of the day.'],
  ['Hire bikes', 'cycle path', null],
  ['Rest in the park', 'park', null],
  ['Visit a craft workshop', 'workshop', null],
];

const PACKING_NAMES_BY_CHOICE = {
  hot: ['Sun hat', 'Sunscreen', 'Shorts', 'Sandals'],
  mild: ['Light jumper', 'Jeans'],
  cold: ['Warm coat', 'Gloves', 'Thermal top', 'Scarf'],
  wet: ['Raincoat', 'Umbrella', 'Dry bag'],
  mixed: ['Fleece', 'Raincoat', 'Sunglasses'],
  Hiking: ['Hiking boots', 'Daypack', 'Blister plasters'],
  Swimming: ['Swimwear', 'Quick-dry towel'],
  Camping: ['Tent', 'Sleeping bag', 'Head torch'],
  Skiing: ['Ski jacket', 'Ski goggles'],
  Photography: ['Camera', 'Spare battery'],
  Work: ['Laptop', 'Smart shirt'],
  'Dining out': ['Smart shoes'],
  Budget: ['Padlock', 'Earplugs'],
  Luxury: ['Evening jacket'],
};

function createDay({ date, lat, lng, dayOfStay }, { interests, pace }) {
  const dayNumber = Number(date.slice(-2));
  const chosenActivities = interests
    .map((interest) => ACTIVITIES_BY_INTEREST[interest] ?? [[`${interest} outing`, interest, null]])
    .map((activities) => activities[dayNumber % activities.length]);
  const otherActivities = GENERAL_ACTIVITIES.map(
    (_, index) => GENERAL_ACTIVITIES[(index + dayNumber * 2) % GENERAL_ACTIVITIES.length],
  );
  const activities = [...chosenActivities, ...otherActivities].slice(0, ITEM_COUNTS_BY_PACE[pace]);
  const items = activities.map(([title, venue, note], index) => ({
    time: `${9 + Math.round((index * 11) / activities.length)}:${index % 2 ? '30' : '00'}`,
    title,
    placeName: `${DISTRICTS[(dayOfStay - 1) % DISTRICTS.length]} ${venue}${dayOfStay > DISTRICTS.length ? ` ${dayOfStay}` : ''}`,
    lat: lat && lat + 0.012 * Math.sin(dayNumber + index),
    lng: lng && lng + 0.012 * Math.cos(dayNumber + index),
    note,
  }));
  return { items };
}

/** Invents a plan that follows the prompt's `data`. Its venues do not exist. */
export function createFakePlan(data) {
  if (data.days) return { days: data.days.map((day) => createDay(day, data)) };
  const names = [data.weather, ...data.activities, ...data.style].flatMap(
    (choice) => PACKING_NAMES_BY_CHOICE[choice] ?? [],
  );
  const chosenItems = names.map((name) => ({
    name,
    category: suggestPackingCategory(name),
    quantity: 1,
  }));
  return { items: [...listPackingEssentials(data), ...chosenItems] };
}
