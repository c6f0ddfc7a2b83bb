import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { InboxButton } from '../notifications/InboxButton';
import { DiscoverFeed } from './DiscoverFeed';
import { FeedList } from './FeedList';

const TAB_OPTIONS = [
  { value: 'following', label: 'Following' },
  { value: 'discover', label: 'Discover' },
];

/** An inactive page keeps its layout, and so its scroll position. */
function FeedPage({ isActive, children }) {
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) setWasActive(true);
  return (
    <View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}>
      {wasActive && children}
    </View>
  );
}

export function FeedScreen({ route, navigation }) {
  const followingRef = useRef(null);
  const discoverRef = useRef(null);
  const isDiscover = route.params?.tab === 'discover';
  const selectTab = (tab) => navigation.setParams({ tab });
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
          options={TAB_OPTIONS}
          value={isDiscover ? 'discover' : 'following'}
          onChange={selectTab}
        />
      }
    >
      <FeedPage isActive={!isDiscover}>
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
      </FeedPage>
      <FeedPage isActive={isDiscover}>
        <DiscoverFeed ref={discoverRef} isActive={isDiscover} />
      </FeedPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inactive: Platform.select({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
