import { getDestinationKey } from '@roamfold/domain/social';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../../components/Chip';
import { PlaceSearchSheet } from '../../components/places/PlaceSearchSheet';
import { createStyles } from '../../styles/theme';
import { PostCard } from '../posts/components/PostCard';
import { POST_KINDS } from '../posts/postKinds';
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
  const styles = useStyles();
  const [isSearching, setIsSearching] = useState(false);
  const { place } = filters;

  function selectPlace(nextPlace) {
    setIsSearching(false);
    onChange({ ...filters, place: nextPlace });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={place?.name ?? 'Anywhere'}
          accessibilityLabel={place ? `Clear destination ${place.name}` : 'Destination: Anywhere'}
          icon={place ? 'close' : 'location-outline'}
          isSelected={Boolean(place)}
          onPress={() => (place ? selectPlace(null) : setIsSearching(true))}
        />
        {Object.entries(POST_KINDS).map(([kind, { filterLabel, icon }]) => (
          <Chip
            key={kind}
            role="checkbox"
            aria-checked={filters.kind === kind}
            label={filterLabel}
            icon={icon}
            isSelected={filters.kind === kind}
            onPress={() => onChange({ ...filters, kind: filters.kind === kind ? null : kind })}
          />
        ))}
      </ScrollView>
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

const useStyles = createStyles(({ spacing }) => ({
  scroller: { marginHorizontal: -spacing.lg, marginBottom: spacing.lg },
  chips: { paddingHorizontal: spacing.lg, gap: spacing.sm },
}));
