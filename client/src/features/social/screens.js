import { FeedScreen } from '../feed/FeedScreen';
import { FollowersScreen, FollowingScreen, FollowRequestsScreen } from '../follows/followScreens';
import { PeopleSearchScreen } from '../follows/PeopleSearchScreen';
import { PostLikesScreen, SavedPostsScreen } from '../posts/screens/listScreens';
import { PostCommentsScreen, PostScreen } from '../posts/screens/postScreens';
import { EditProfileScreen } from '../profiles/EditProfileScreen';
import { OwnProfileScreen, PersonScreen } from '../profiles/profileScreens';
import { PublishScreen } from '../publishing/PublishScreen';
import { BlockedAccountsScreen } from '../safety/BlockedAccountsScreen';

export const SOCIAL_SCREENS = {
  Feed: FeedScreen,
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
