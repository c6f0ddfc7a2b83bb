import { feedTab, libraryTab, profileTab } from '../features/social/routes';
import { tripsTab } from '../features/trips/routes';

/** The tabs in order, as `{ name, path, icon, loadScreen }`. `name` is also the label. */
export const TAB_ROUTES = [tripsTab, feedTab, libraryTab, profileTab];
