/** One chunk holds these screens: code shared by two chunks would join the launch download. */
function createLoader(routeName) {
  return async () => (await import('./screens')).SOCIAL_SCREENS[routeName];
}

const PATHS_BY_ROUTE_NAME = {
  Publish: 'trips/:tripId/publish',
  Templates: 'templates',
  Template: 'templates/:templateId',
  PublishTemplate: 'templates/:templateId/publish',
  TemplateEditor: 'template-editor/:templateId',
  SaveTemplate: 'trips/:tripId/template',
  Post: 'posts/:postId',
  PostComments: 'posts/:postId/comments',
  PostLikes: 'posts/:postId/likes',
  Person: 'people/:userId',
  Followers: 'people/:userId/followers',
  Following: 'people/:userId/following',
  PeopleSearch: 'find-people',
  EditProfile: 'profile/edit',
  FollowRequests: 'profile/requests',
  SavedPosts: 'profile/saved',
  BlockedAccounts: 'profile/blocked',
};

export const socialRoutes = Object.entries(PATHS_BY_ROUTE_NAME).map(([name, path]) => ({
  name,
  path,
  loadScreen: createLoader(name),
}));

function createTab(name, icon) {
  return { name, path: name.toLowerCase(), icon, loadScreen: createLoader(name) };
}

export const feedTab = createTab('Feed', 'compass');
export const libraryTab = createTab('Library', 'library');
export const profileTab = createTab('Profile', 'person');

export const loadTemplateField = async () => (await import('./screens')).TemplateField;
