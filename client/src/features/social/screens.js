import { FeedScreen } from '../feed/FeedScreen';
import { FollowersScreen, FollowingScreen, FollowRequestsScreen } from '../follows/followScreens';
import { PeopleSearchScreen } from '../follows/PeopleSearchScreen';
import { LibraryScreen } from '../library/LibraryScreen';
import { PostLikesScreen, SavedPostsScreen } from '../posts/screens/listScreens';
import { PostCommentsScreen, PostScreen } from '../posts/screens/postScreens';
import { EditProfileScreen } from '../profiles/EditProfileScreen';
import { OwnProfileScreen, PersonScreen } from '../profiles/profileScreens';
import { PublishScreen } from '../publishing/PublishScreen';
import { BlockedAccountsScreen } from '../safety/BlockedAccountsScreen';
import { PublishTemplateScreen } from '../templates/screens/PublishTemplateScreen';
import { SaveTemplateScreen } from '../templates/screens/SaveTemplateScreen';
import { TemplateEditorScreen } from '../templates/screens/TemplateEditorScreen';
import { TemplateScreen } from '../templates/screens/TemplateScreen';
import { TemplatesScreen } from '../templates/screens/TemplatesScreen';

export { TemplateField } from '../templates/components/TemplateField';

export const SOCIAL_SCREENS = {
  Feed: FeedScreen,
  Library: LibraryScreen,
  PublishTemplate: PublishTemplateScreen,
  SaveTemplate: SaveTemplateScreen,
  TemplateEditor: TemplateEditorScreen,
  Template: TemplateScreen,
  Templates: TemplatesScreen,
  Profile: OwnProfileScreen,
  Publish: PublishScreen,
  Post: PostScreen,
  PostComments: PostCommentsScreen,
  PostLikes: PostLikesScreen,
  Person: PersonScreen,
  Followers: FollowersScreen,
  Following: FollowingScreen,
  PeopleSearch: PeopleSearchScreen,
  EditProfile: EditProfileScreen,
  FollowRequests: FollowRequestsScreen,
  SavedPosts: SavedPostsScreen,
  BlockedAccounts: BlockedAccountsScreen,
};
