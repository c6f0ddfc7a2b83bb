import { createChunkRoutes } from '../chunkRoutes';

const loadScreens = () => import('./lazyScreens');

export const socialRoutes = createChunkRoutes(loadScreens, {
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
});

function createTab(name, icon) {
  const [route] = createChunkRoutes(loadScreens, { [name]: name.toLowerCase() });
  return { ...route, icon };
}

export const feedTab = createTab('Feed', 'compass');
export const libraryTab = createTab('Library', 'library');
export const profileTab = createTab('Profile', 'person');

export const loadTemplateField = async () => (await loadScreens()).TemplateField;
