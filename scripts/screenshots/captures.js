const KYOTO = { tripId: 'demo-kyoto' };
const ASIA = { tripId: 'demo-asia' };
const ICELAND = { tripId: 'demo-iceland' };

/** `options` are `{ suffix, params, buttons }`. The named `buttons` or tabs are pressed in order. */
function defineCapture(routeName, options) {
  return { routeName, params: {}, buttons: [], ...options };
}

function defineCaptures(routeNames, params = {}) {
  return routeNames.split(/\s+/).map((routeName) => defineCapture(routeName, { params }));
}

function defineSheet(routeName, suffix, buttons, params = {}) {
  return defineCapture(routeName, { suffix: `${suffix}-sheet`, buttons, params });
}

const HUB_TABS = ['itinerary', 'packing', 'bookings', 'journal'].map((tab) =>
  defineCapture('TripHub', { suffix: tab, params: { tab } }),
);

/** The keys are those of SCENARIOS, which supply the route parameters that a capture omits. */
const CAPTURES_BY_SCENARIO = {
  demo: [
    ...defineCaptures('Trips Feed Library Profile'),
    defineCapture('Feed', { suffix: 'discover', buttons: ['Discover'] }),
    ...HUB_TABS,
    defineCapture('TripHub', { suffix: 'solo', params: KYOTO }),
    defineCapture('TripHub', { suffix: 'solo-journal', params: { ...KYOTO, tab: 'journal' } }),
    defineCapture('TripHub', { suffix: 'journey', params: ASIA }),
    ...defineCaptures('JourneyOverview RouteEditor Readiness', ASIA),
    ...defineCaptures('Today TripMap JournalComposer JournalEntry', KYOTO),
    ...defineCaptures('Recap Publish DuplicateTrip SaveTemplate', ICELAND),
    ...defineCaptures(`Post PostComments PostLikes Person Followers Following PeopleSearch
      NewTrip TripSettings Activity Invite JoinTrip Members Ideas Discussion Polls Expenses
      ContinueJourney TripFiles ImportBookings ImportPacking Inbox ReviewChanges Memories TripSearch
      Templates Template PublishTemplate TemplateEditor EditProfile FollowRequests SavedPosts
      BlockedAccounts Settings NotificationSettings ChangePassword ExportAccount DeleteAccount
      Privacy CommunityRules DataCredits`),
    defineSheet('TripHub', 'menu', [/^Trip menu/]),
    defineSheet('TripHub', 'item', [/^Drop bags/]),
    defineSheet('TripHub', 'item-form', [/^Drop bags/, 'Edit']),
    defineSheet('TripHub', 'packing', ['Add with details'], { tab: 'packing' }),
    defineSheet('TripHub', 'booking', ['Add booking', /^Flight/], { tab: 'bookings' }),
    defineSheet('Polls', 'poll', ['New poll']),
    defineSheet('Expenses', 'expense', ['Add expense']),
    defineSheet('Readiness', 'task', ['Add task']),
    defineSheet('RouteEditor', 'place', ['Add a stop']),
    defineSheet('Post', 'menu', ['Post options']),
  ],
  signedOut: defineCaptures('SignIn SignUp PasswordReset'),
  profileSetup: defineCaptures('Trips'),
  empty: defineCaptures('Trips Feed Profile Inbox Memories Templates SavedPosts'),
  emptyTrip: [...HUB_TABS, ...defineCaptures('Ideas Discussion Polls Expenses TripMap Publish')],
  loading: defineCaptures('Feed Library Post'),
  error: defineCaptures('Feed Library Post Person'),
  offline: defineCaptures('Trips Feed Library Profile Post TripHub Inbox JoinTrip'),
};

export const CAPTURES = Object.entries(CAPTURES_BY_SCENARIO).flatMap(([scenarioName, captures]) =>
  captures.map((capture) => ({
    ...capture,
    scenarioName,
    name: [scenarioName, capture.routeName, capture.suffix].filter(Boolean).join('-'),
  })),
);
