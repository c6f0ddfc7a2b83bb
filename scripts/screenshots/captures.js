const KYOTO = { tripId: 'demo-kyoto' };
const ASIA = { tripId: 'demo-asia' };
const ICELAND = { tripId: 'demo-iceland' };

/**
 * `options` are `{ suffix, params, steps }`. A step is the name of a button, tab or choice to press,
 * or `{ name, text }` to fill a text box.
 */
function defineCapture(routeName, options) {
  return { routeName, params: {}, steps: [], ...options };
}

function defineCaptures(routeNames, params = {}) {
  return routeNames.split(/\s+/).map((routeName) => defineCapture(routeName, { params }));
}

function defineSheet(routeName, suffix, steps, params = {}) {
  return defineCapture(routeName, { suffix: `${suffix}-sheet`, steps, params });
}

const HUB_TABS = ['itinerary', 'packing', 'bookings', 'journal'].map((tab) =>
  defineCapture('TripHub', { suffix: tab, params: { tab } }),
);

/** The keys are those of SCENARIOS, which supply the route parameters that a capture omits. */
const CAPTURES_BY_SCENARIO = {
  demo: [
    ...defineCaptures('Trips Feed Library Profile'),
    defineCapture('Feed', { suffix: 'discover', steps: ['Discover'] }),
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
    defineSheet('TripHub', 'move', [/^Drop bags/, 'Move']),
    defineSheet('TripHub', 'presence', ['See who’s here']),
    defineSheet('TripHub', 'plan-filter', [/^Whose plan/]),
    defineSheet('TripHub', 'discard', [
      'Add to Day 1',
      { name: 'Title', text: 'Tram 28' },
      'Close',
    ]),
    defineSheet('TripHub', 'generate', ['Generate']),
    defineSheet('TripHub', 'suggestions', [
      'Generate',
      'Generate itinerary',
      'Agree and generate',
      /^Day 2/,
    ]),
    defineSheet('TripHub', 'packing-edit', ['Edit Bank card'], { tab: 'packing' }),
    defineSheet('TripHub', 'booking-details', [/^Details of/], { tab: 'bookings' }),
    defineSheet('TripHub', 'photo', [/^Photo 1 of/], { ...KYOTO, tab: 'journal' }),
    defineSheet('Expenses', 'invalid', ['Add expense', 'Save']),
    defineSheet('Expenses', 'budget', ['Budget']),
    defineSheet('RouteEditor', 'stop', [/^Edit stop 2/], ASIA),
    defineSheet('RouteEditor', 'results', ['Add a stop', { name: /^Search/, text: 'Port' }], ASIA),
    defineSheet('Invite', 'qr', ['QR code']),
    defineSheet('Template', 'apply', ['Add to a trip']),
    defineSheet('Person', 'report', ['Account options', 'Report account']),
    defineCapture('Expenses', { suffix: 'balances', steps: ['Balances'] }),
    defineCapture('Post', { suffix: 'reply', steps: [/^Reply/] }),
    defineCapture('Ideas', { suffix: 'summary', steps: ['Summary'] }),
    defineCapture('TripSearch', { suffix: 'results', steps: [{ name: /^Search/, text: 'ice' }] }),
    defineCapture('TripHub', { suffix: 'day-map', steps: ['Show Day 2 on the map'] }),
    defineCapture('NewTrip', { suffix: 'invalid', steps: ['Create trip'] }),
    // Last, because a preview does not let a link close its screen.
    defineCapture('Publish', { suffix: 'preview', params: ICELAND, steps: ['Preview'] }),
  ],
  signedOut: [
    ...defineCaptures('SignIn SignUp PasswordReset Privacy'),
    defineCapture('SignUp', { suffix: 'invalid', steps: ['Create account'] }),
  ],
  profileSetup: defineCaptures('Trips'),
  empty: [
    ...defineCaptures('Trips Feed Profile Inbox Memories Templates SavedPosts'),
    defineCapture('NewTrip', { suffix: 'journey', steps: ['Major journey'] }),
  ],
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
