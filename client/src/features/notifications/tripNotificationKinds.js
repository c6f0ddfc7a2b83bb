export const tripNotificationKinds = {
  tripInvitation: {
    icon: 'mail-open',
    describe: ({ subject }) => `invited you to “${subject}”`,
    getRoute: () => ['Tabs', { screen: 'Trips' }, { pop: true }],
  },
  tripJoin: {
    icon: 'person-add',
    describe: ({ subject }) => `joined “${subject}”`,
    getRoute: ({ target }) => ['Members', target],
    getGroupKey: ({ target }) => target.tripId,
  },
  tripOwnership: {
    icon: 'key',
    describe: ({ subject }) => `made you the owner of “${subject}”`,
    getRoute: ({ target }) => ['Members', target],
  },
  tripMention: {
    icon: 'at',
    describe: ({ subject }) => `mentioned you in “${subject}”`,
    getRoute: ({ target }) => ['Discussion', target],
  },
  tripPoll: {
    icon: 'stats-chart',
    describe: ({ subject }) => `started a poll in “${subject}”`,
    getRoute: ({ target }) => ['Polls', target],
    highlightParamName: 'pollId',
  },
  tripAssignment: {
    icon: 'checkmark-done',
    describe: ({ subject, target }) =>
      target.listName === 'packing'
        ? `asked you to pack something for “${subject}”`
        : `gave you a task for “${subject}”`,
    getRoute: ({ target: { tripId, listName } }) =>
      listName === 'packing' ? ['TripHub', { tripId, tab: 'packing' }] : ['Readiness', { tripId }],
  },
};
