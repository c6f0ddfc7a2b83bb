import { getDestinationKey } from '@roamfold/domain/social';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { PlaceSearchSheet } from '../../../components/places/PlaceSearchSheet';
import { spacing } from '../../../styles/tokens';
import { PostCard } from '../../posts/components/PostCard';
import { POST_KINDS } from '../../posts/postKinds';
import { KindFilter } from '../../social/components/KindFilter';
import { FeedList } from './FeedList';
import { SuggestedTravellers } from './SuggestedTravellers';

const NO_FILTERS = { kind: null, place: null };

function getPlaceKey({ kind, name, countryCode }) {
  return getDestinationKey({ countryCode, destinationName: kind === 'country' ? null : name });
}

function renderPostWithSuggestions({ item: postId, index }) {
  return (
    <>
      <PostCard postId={postId} />
      {index === 0 && <SuggestedTravellers />}
    </>
  );
}

function DiscoverFilters({ filters, onChange }) {
  const [isSearching, setIsSearching] = useState(false);
  const { place } = filters;
  const selectPlace = (nextPlace) => onChange({ ...filters, place: nextPlace });

  return (
    <>
      <KindFilter
        kinds={POST_KINDS}
        value={filters.kind}
        onChange={(kind) => onChange({ ...filters, kind })}
        style={styles.filters}
      >
        <Chip
          label={place?.name ?? 'Anywhere'}
          accessibilityLabel={place ? `Clear destination ${place.name}` : 'Destination: Anywhere'}
          icon={place ? 'close' : 'location-outline'}
          isSelected={Boolean(place)}
          onPress={() => (place ? selectPlace(null) : setIsSearching(true))}
        />
      </KindFilter>
      {isSearching && (
        <PlaceSearchSheet
          title="Choose a town or country"
          onSelect={selectPlace}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

export function DiscoverFeed(feedProps) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const { kind, place } = filters;
  const filteredProps = {
    emptyState: {
      icon: 'search-outline',
      title: place ? `Nothing from ${place.name} yet` : 'Nothing here yet',
      message: 'Try a whole country, or clear the filters.',
      action: { label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) },
    },
  };
  const unfilteredProps = {
    renderItem: renderPostWithSuggestions,
    emptyState: {
      icon: 'earth-outline',
      title: 'No posts yet',
      message: 'Be the first: open one of your trips and tap Publish.',
    },
  };
  return (
    <FeedList
      {...feedProps}
      {...(kind || place ? filteredProps : unfilteredProps)}
      input={{ list: 'discover', kind, destinationKey: place && getPlaceKey(place) }}
      header={<DiscoverFilters filters={filters} onChange={setFilters} />}
    />
  );
}

const styles = StyleSheet.create({ filters: { marginBottom: spacing.lg } });
