import { listWords, MAX_SEARCH_QUERY_LENGTH } from '@roamfold/domain/journal';
import { searchTrips } from '@roamfold/domain/memories';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Banner } from '../../../components/Banner';
import { SearchInput } from '../../../components/form/SearchInput';
import { Screen } from '../../../components/Screen';
import { EmptyState, Skeleton } from '../../../components/States';
import { spacing } from '../../../styles/tokens';
import { EntryRow, TripRow } from '../components/linkedRows';
import { SectionedList } from '../components/SectionedList';
import { useEntrySearch } from '../hooks/useEntrySearch';
import { useJourneys } from '../hooks/useJourneys';

const SEARCH_DELAY_MS = 300;

function SearchStatus({ search, hasQuery, hasResults }) {
  if (!hasQuery) {
    return (
      <EmptyState
        icon="search"
        tone="teal"
        title="Find a trip or a moment"
        message="Search by title, place, country or year, or for words that you wrote."
      />
    );
  }
  if (search.isFetching) return <Skeleton height={92} style={styles.status} />;
  if (search.hasFailed) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="We couldn’t search all of your journal, only your current trips."
        action={{ label: 'Try again', onPress: search.refetch }}
        style={styles.status}
      />
    );
  }
  if (search.isPartial) {
    return (
      <Banner
        message="There may be older matches. Add a word to narrow it down."
        style={styles.status}
      />
    );
  }
  if (hasResults) return null;
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="Nothing found"
      message="Try fewer words, or the start of a word."
    />
  );
}

export function TripSearchScreen() {
  const { trips, journeys } = useJourneys();
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const queryWords = useMemo(() => listWords(query), [query]);
  const search = useEntrySearch(query, queryWords);
  const hasQuery = queryWords.length > 0;
  const sections = useMemo(
    () =>
      [
        { key: 'trips', title: 'Trips', data: searchTrips(hasQuery ? journeys : [], queryWords) },
        { key: 'entries', title: 'Journal entries', data: search.entries },
      ].filter(({ data }) => data.length > 0),
    [journeys, hasQuery, queryWords, search.entries],
  );

  return (
    <Screen
      title="Search"
      headerContent={
        <SearchInput
          autoFocus
          label="Search your trips and journal"
          placeholder="Trips, places, words you wrote"
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <SectionedList
        sections={sections}
        keyExtractor={(item) => item.id ?? item.tripId + item.entryId}
        renderRow={(item, { key }) =>
          key === 'trips' ? (
            <TripRow trip={item} routeName="TripHub" />
          ) : (
            <EntryRow result={item} trips={trips} />
          )
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <SearchStatus search={search} hasQuery={hasQuery} hasResults={sections.length > 0} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { flexGrow: 1 }, status: { marginTop: spacing.lg } });
