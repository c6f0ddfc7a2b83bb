import { StyleSheet } from 'react-native';
import { Stack } from '../../../components/Stack';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../styles/tokens';
import { PostList } from '../../posts/components/PostList';
import { isUnavailableError, LoadState } from '../../social/components/LoadState';
import { useGetProfileQuery, useListPostsInfiniteQuery } from '../../social/socialApi';
import { OwnProfileActions } from './OwnProfileActions';
import { ProfileHeader } from './ProfileHeader';
import { PublishedTripsMap } from './PublishedTripsMap';

const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

/** `person` may still be loading. `children` are the header's buttons. */
export function ProfileView({ userId, person, emptyMessage, listRef, children }) {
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

export function OwnProfile({ listRef }) {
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

const styles = StyleSheet.create({ header: { marginBottom: spacing.lg } });
