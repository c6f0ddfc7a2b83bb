/** The header's buttons in order, in the shape of `TRIP_MENU_ENTRIES`. */
export const HUB_ACTIONS = [
  { label: 'Invite', icon: 'person-add-outline', routeName: 'Invite' },
  { label: 'Publish', icon: 'paper-plane-outline', routeName: 'Publish' },
  { label: 'Save as template', icon: 'albums-outline', routeName: 'SaveTemplate' },
];
