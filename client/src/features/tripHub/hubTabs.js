import { createLazyComponent } from '../../components/createLazyComponent';
import { journalHubTab } from '../memories/routes';

/**
 * The hub's tabs in order. `value` is the `tab` route parameter. A tab's component fills the screen
 * below the header and receives `{ tripId, dayId, onDayChange }`; the trip is already loaded.
 */
export const HUB_TABS = [
  {
    value: 'itinerary',
    label: 'Itinerary',
    loadTab: async () => (await import('../itinerary/lazyScreens')).ItineraryTab,
  },
  {
    value: 'packing',
    label: 'Packing',
    loadTab: async () => (await import('../packing/screens/PackingTab')).PackingTab,
  },
  {
    value: 'bookings',
    label: 'Bookings',
    loadTab: async () => (await import('../bookings/screens/BookingsTab')).BookingsTab,
  },
  journalHubTab,
].map((tab) => ({ ...tab, component: createLazyComponent(tab.loadTab) }));
