import { findExactPlace, findPlaces } from '@roamfold/domain/places';
import { MAX_PLACE_NAME_LENGTH } from '@roamfold/domain/validation';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Banner } from '../Banner';
import { SearchInput } from '../form/SearchInput';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { SkeletonList } from '../States';
import { Text } from '../Text';
import { PlaceResultRow } from './PlaceResultRow';
import { usePlaceIndex } from './usePlaceIndex';

const SEARCH_DELAY_MS = 120;
const MAX_RESULT_COUNT = 7;

const PLACE_TEXTS = {
  label: 'Search places',
  placeholder: 'City, region or landmark',
  hint: 'Try a city, country, island, park or sight. Add the region to narrow it down, as in “Paris Texas”.',
};
const AIRPORT_TEXTS = {
  label: 'Search airports',
  placeholder: 'Airport, city or code',
  hint: 'Type the airport’s name, the city it serves, or its three-letter code, such as LIS.',
};

/** `autoFocus` would make a browser scroll to the input while the sheet is still sliding in. */
function focusInput(input) {
  input?.focus({ preventScroll: true });
}

function createFreeTextPlace(name) {
  return { name, regionName: null, countryCode: null, lat: null, lng: null, timezone: null };
}

/**
 * Calls `onSelect` with a result of `findPlaces`, then `onClose`. With `allowsFreeText` the typed
 * text can be selected as it is, as a place whose fields other than `name` are null.
 */
export function PlaceSearchSheet({
  title = 'Find a place',
  subtitle,
  near,
  isAirportOnly = false,
  allowsFreeText = true,
  onSelect,
  onClose,
}) {
  const { placeIndex, error, retry } = usePlaceIndex();
  const [text, setText] = useState('');
  const query = text.trim();
  const [debouncedQuery] = useDebounce(query, SEARCH_DELAY_MS);
  const places = useMemo(
    () =>
      placeIndex
        ? findPlaces(placeIndex, debouncedQuery, MAX_RESULT_COUNT, { near, isAirportOnly })
        : [],
    [placeIndex, debouncedQuery, near, isAirportOnly],
  );
  const texts = isAirportOnly ? AIRPORT_TEXTS : PLACE_TEXTS;

  function selectPlace(place) {
    onSelect(place);
    onClose();
  }

  function selectExactMatch() {
    const place = placeIndex && findExactPlace(placeIndex, query, { near, isAirportOnly });
    if (place) selectPlace(place);
  }

  return (
    <Sheet title={title} subtitle={subtitle} isFullHeight onClose={onClose}>
      <SearchInput
        label={texts.label}
        placeholder={texts.placeholder}
        ref={focusInput}
        maxLength={MAX_PLACE_NAME_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={selectExactMatch}
      />
      {error ? (
        <Banner
          tone="danger"
          message="The list of places didn’t load. Check your connection."
          action={{ label: 'Try again', onPress: retry }}
        />
      ) : null}
      {query && debouncedQuery ? (
        <View>
          {!placeIndex && !error && <SkeletonList rowCount={3} rowHeight={48} />}
          {placeIndex && places.length === 0 && (
            <Text role="status" color="textMuted">
              Nothing found for “{debouncedQuery}”. Check the spelling or try a nearby town.
            </Text>
          )}
          {places.map((place) => (
            <PlaceResultRow
              key={[place.kind, place.name, place.lat, place.lng].join()}
              place={place}
              onPress={() => selectPlace(place)}
            />
          ))}
          {allowsFreeText && (
            <ListRow
              icon="create-outline"
              title={`Use “${query}”`}
              subtitle="As typed, without a pin on the map"
              onPress={() => selectPlace(createFreeTextPlace(query))}
            />
          )}
        </View>
      ) : (
        <>
          <Text color="textMuted">{texts.hint}</Text>
          <Text variant="meta" color="textMuted">
            Places from GeoNames and OpenTravelData (CC BY) and OurAirports. Maps from Natural
            Earth.
          </Text>
        </>
      )}
    </Sheet>
  );
}
