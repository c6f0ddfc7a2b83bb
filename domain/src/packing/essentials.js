import { suggestPackingCategory } from './categories.js';

/** A longer trip is assumed to include laundry. */
const MAX_OUTFIT_COUNT = 7;

const DAILY_NAMES = ['T-shirts', 'Underwear', 'Socks'];
const PERSONAL_NAMES = [
  'Passport or ID',
  'Bank card',
  'Jacket',
  'Walking shoes',
  'Toothbrush',
  'Deodorant',
  'Phone charger',
  'Medication',
  'Water bottle',
];
const SHARED_NAMES = ['Toothpaste', 'Plug adapter', 'First-aid kit'];

/** Returns a starter list that needs no connection. */
export function listPackingEssentials({ dayCount, isGroup }) {
  return [...DAILY_NAMES, ...PERSONAL_NAMES, ...SHARED_NAMES].map((name) => ({
    name,
    category: suggestPackingCategory(name),
    quantity: DAILY_NAMES.includes(name) ? Math.min(dayCount, MAX_OUTFIT_COUNT) : 1,
    scope: isGroup && !SHARED_NAMES.includes(name) ? 'everyone' : 'shared',
  }));
}
