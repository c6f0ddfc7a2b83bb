import { getTripStatus } from '@roamfold/domain/time';
import { selectUnreadCommentCount } from '../discussion/hooks/useThreads';
import { selectUnansweredPollCount } from '../polls/selectors';
import { HUB_ACTIONS } from './hubActions';

const isGroupTrip = ({ trip }) => trip.type === 'group';

/**
 * The trip menu in order. An entry opens the route `routeName` with `{ tripId }`, and may limit
 * itself with `isVisible({ trip, userId })`. Its `section` is `decide`, `share`, `manage` or by
 * default `travel`, and `selectUnreadCount(state, { trip, userId })` gives it a badge.
 */
export const TRIP_MENU_ENTRIES = [
  { label: 'Ideas', icon: 'bulb-outline', routeName: 'Ideas', section: 'decide' },
  {
    label: 'Discussion',
    icon: 'chatbubbles-outline',
    routeName: 'Discussion',
    section: 'decide',
    isVisible: isGroupTrip,
    selectUnreadCount: selectUnreadCommentCount,
  },
  {
    label: 'Polls',
    icon: 'stats-chart-outline',
    routeName: 'Polls',
    section: 'decide',
    isVisible: isGroupTrip,
    selectUnreadCount: selectUnansweredPollCount,
  },
  {
    label: 'Members',
    icon: 'people-outline',
    routeName: 'Members',
    section: 'decide',
    isVisible: isGroupTrip,
  },
  {
    label: 'Today',
    icon: 'sunny-outline',
    routeName: 'Today',
    isVisible: ({ trip }) => getTripStatus(trip, new Date()) === 'ongoing',
  },
  {
    label: 'Trip recap',
    icon: 'sparkles-outline',
    routeName: 'Recap',
    isVisible: ({ trip }) => getTripStatus(trip, new Date()) === 'past',
  },
  { label: 'Overview', icon: 'earth-outline', routeName: 'JourneyOverview' },
  { label: 'Map', icon: 'map-outline', routeName: 'TripMap' },
  { label: 'Route and days', icon: 'git-commit-outline', routeName: 'RouteEditor' },
  { label: 'Get ready', icon: 'checkmark-done-outline', routeName: 'Readiness' },
  { label: 'Expenses', icon: 'wallet-outline', routeName: 'Expenses' },
  { label: 'Import, export', icon: 'swap-vertical-outline', routeName: 'TripFiles' },
  // The header shows these only as icons.
  ...HUB_ACTIONS.map((action) => ({ ...action, section: 'share' })),
  { label: 'Duplicate', icon: 'copy-outline', routeName: 'DuplicateTrip', section: 'manage' },
  { label: 'Activity', icon: 'time-outline', routeName: 'Activity', section: 'manage' },
  {
    label: 'Trip settings',
    icon: 'settings-outline',
    routeName: 'TripSettings',
    section: 'manage',
  },
];
