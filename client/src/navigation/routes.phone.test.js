import { getLocalDate } from '@roamfold/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { CredentialDraftProvider } from '../features/accounts/components/CredentialDraft';
import { loadProfileSetupScreen, signedOutRoutes } from '../features/accounts/routes';
import { HUB_TABS } from '../features/tripHub/hubTabs';
import { renderScreen } from '../testing/renderScreen';
import { createSampleServices, SAMPLE_MUTATIONS, SAMPLE_PARAMS } from '../testing/sampleContent';
import { STACK_ROUTES } from './routes';
import { TAB_ROUTES } from './tabs';

// A real timer of a list or the navigator could fire outside act(), which React logs as an error.
jest.useFakeTimers();

const hubRoute = STACK_ROUTES.find(({ name }) => name === 'TripHub');
const ROUTES = [
  ...signedOutRoutes.filter((route) => !STACK_ROUTES.includes(route)),
  { name: 'ProfileSetup', loadScreen: loadProfileSetupScreen },
  ...TAB_ROUTES,
  ...STACK_ROUTES.filter((route) => route !== hubRoute),
  ...HUB_TABS.map(({ value, label }) => ({ ...hubRoute, name: label, params: { tab: value } })),
];

/** Sample content, and the routes that must show it. */
const ROUTE_NAMES_BY_TEXT = {
  Lisbon: ['Trips', 'JourneyOverview', 'RouteEditor', 'Recap'],
  'Tram 28': ['Itinerary', 'Today'],
  'Sunset sail': ['Ideas'],
  'Sun hat': ['Packing'],
  'City guide': ['Bookings'],
  'First morning': ['Journal', 'JournalEntry'],
  'Dinner?': ['Polls'],
  'See you there': ['Discussion'],
  'Renew passport': ['Readiness'],
  'The flat': ['Expenses'],
  'Ferry at dusk': ['Feed', 'Profile', 'Post', 'PostComments', 'SavedPosts'],
  'Which pier?': ['Post', 'PostComments'],
  'Who can see it': ['Publish', 'PublishTemplate'],
  'Ben Ito': ['Person', 'Followers', 'Following', 'PostLikes'],
  'Carry-on': ['Library', 'Template'],
  Socks: ['TemplateEditor'],
};

/** Returns the strings of a rendered tree whose parent is not a Text. */
function listStrayTexts(node, parentType) {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  return (node?.children ?? []).flatMap((child) => listStrayTexts(child, node.type));
}

test.each(ROUTES)('$name renders', async ({ name, loadScreen, params }) => {
  const consoleError = jest.spyOn(console, 'error').mockClear();
  const Screen = await loadScreen();
  const ScreenWithDraft = (props) => (
    <CredentialDraftProvider>
      <Screen {...props} />
    </CredentialDraftProvider>
  );
  await renderScreen(ScreenWithDraft, {
    params: { ...SAMPLE_PARAMS, ...params },
    trip: { startDate: getLocalDate(new Date(), 'Europe/Lisbon') },
    mutations: SAMPLE_MUTATIONS,
    services: createSampleServices(),
  });
  await act(async () => {});
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  for (const [text, routeNames] of Object.entries(ROUTE_NAMES_BY_TEXT)) {
    if (routeNames.includes(name)) await screen.findAllByText(text, { exact: false });
  }
  expect(screen.getAllByRole('heading')[0]).toBeOnTheScreen();
  expect(listStrayTexts({ children: [screen.toJSON()].flat() })).toEqual([]);
  screen.unmount();
  expect(consoleError).not.toHaveBeenCalled();
});
