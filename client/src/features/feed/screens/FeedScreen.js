import { useRef } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '../../../components/Button';
import { RetainedPage } from '../../../components/RetainedPage';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { InboxButton } from '../../notifications/components/InboxButton';
import { useFollowingInvalidation } from '../../social/hooks/useFollowingInvalidation';
import { DiscoverFeed } from '../components/DiscoverFeed';
import { FeedList } from '../components/FeedList';

const TAB_OPTIONS = [
  { value: 'following', label: 'Following' },
  { value: 'discover', label: 'Discover' },
];

export function FeedScreen({ route, navigation }) {
  const followingRef = useRef(null);
  const discoverRef = useRef(null);
  const isDiscover = route.params?.tab === 'discover';
  const selectTab = (tab) => navigation.setParams({ tab });
  useFollowingInvalidation('posts:following');
  return (
    <Screen
      header="hero"
      title="Feed"
      actions={
        <>
          {Platform.OS === 'web' && (
            <IconButton
              variant="header"
              icon="refresh"
              label="Refresh"
              onPress={() => (isDiscover ? discoverRef : followingRef).current.refreshFeed()}
            />
          )}
          <IconButton
            variant="header"
            icon="search"
            label="Find people"
            onPress={() => navigation.navigate('PeopleSearch')}
          />
          <InboxButton />
        </>
      }
      headerContent={
        <SegmentedControl
          label="Feeds"
          variant="header"
          options={TAB_OPTIONS}
          value={isDiscover ? 'discover' : 'following'}
          onChange={selectTab}
        />
      }
    >
      <RetainedPage isActive={!isDiscover}>
        <FeedList
          ref={followingRef}
          input={{ list: 'following' }}
          isActive={!isDiscover}
          emptyState={{
            icon: 'compass-outline',
            title: 'See where others have been',
            message: 'Posts from people you follow appear here. Find some in Discover.',
            action: { label: 'Open Discover', onPress: () => selectTab('discover') },
          }}
        />
      </RetainedPage>
      <RetainedPage isActive={isDiscover}>
        <DiscoverFeed ref={discoverRef} isActive={isDiscover} />
      </RetainedPage>
    </Screen>
  );
}
