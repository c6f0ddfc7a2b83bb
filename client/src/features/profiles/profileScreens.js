import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../styles/tokens';
import { FollowButton } from '../follows/FollowButton';
import { PostList } from '../posts/components/PostList';
import { ContentMenuButton } from '../safety/ContentMenuButton';
import { UnblockButton } from '../safety/UnblockButton';
import { isUnavailableError, LoadState } from '../social/LoadState';
import { useGetProfileQuery, useListPostsInfiniteQuery } from '../social/socialApi';
import { usePerson } from '../social/socialSlice';
import { useFollowingInvalidation } from '../social/useFollowingInvalidation';
import { OwnProfileActions } from './OwnProfileActions';
import { ProfileHeader } from './ProfileHeader';
import { PublishedTripsMap } from './PublishedTripsMap';

const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

/** `person` may still be loading. `children` are the header's buttons. */
function ProfileView({ userId, person, emptyMessage, listRef, children }) {
  const profileQuery = useGetProfileQuery(userId, QUERY_OPTIONS);
  const postsQuery = useListPostsInfiniteQuery({ list: 'author', authorId: userId }, QUERY_OPTIONS);
  if (!person || isUnavailableError(profileQuery.error)) {
    return <LoadState query={profileQuery} subject="This profile" rowCount={2} rowHeight={220} />;
  }
  const trips = profileQuery.currentData?.trips;
  return (
    <PostList
      ref={listRef}
      query={postsQuery}
      subject="This profile"
      emptyState={{ icon: 'images-outline', title: 'No posts to show', message: emptyMessage }}
      header={
        <Stack style={styles.header}>
          <ProfileHeader person={person}>{children}</ProfileHeader>
          {trips && <PublishedTripsMap trips={trips} />}
        </Stack>
      }
    />
  );
}

function OwnProfile({ listRef }) {
  const { userId, profile } = useAccount();
  return (
    <ProfileView
      userId={userId}
      person={profile}
      listRef={listRef}
      emptyMessage="Open one of your trips and tap Publish to share its story or a tip."
    >
      <OwnProfileActions />
    </ProfileView>
  );
}

export function OwnProfileScreen({ navigation }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <Screen
      header="hero"
      title="Profile"
      actions={
        <IconButton
          variant="header"
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <OwnProfile listRef={listRef} />
    </Screen>
  );
}

export function PersonScreen({ route }) {
  const { userId } = route.params;
  const account = useAccount();
  const person = usePerson(userId);
  useFollowingInvalidation(`person:${userId}`);
  if (userId === account.userId) {
    return (
      <Screen title="Profile">
        <OwnProfile />
      </Screen>
    );
  }
  const target = { type: 'person', userId };
  const emptyMessage = person?.isBlocked
    ? 'You blocked this account.'
    : 'Their trip stories and tips will appear here.';
  return (
    <Screen
      title="Profile"
      actions={
        person && <ContentMenuButton label="Account options" target={target} author={person} />
      }
    >
      <ProfileView key={userId} userId={userId} person={person} emptyMessage={emptyMessage}>
        {person?.isBlocked ? (
          <UnblockButton person={person} />
        ) : (
          <FollowButton userId={userId} variant="accent" />
        )}
      </ProfileView>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.lg } });
