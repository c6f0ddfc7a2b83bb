import { MAX_PEOPLE_QUERY_LENGTH } from '@roamfold/domain/social';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { SearchInput } from '../../../components/form/SearchInput';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { PeopleList } from '../components/PeopleList';

const DEBOUNCE_DELAY_MS = 250;

export function PeopleSearchScreen() {
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  return (
    <Screen
      title="Find people"
      headerContent={
        <SearchInput
          label="Search people"
          placeholder="Name or @handle"
          value={text}
          onChangeText={setText}
          maxLength={MAX_PEOPLE_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
        />
      }
    >
      <PeopleList
        input={query ? { list: 'search', query } : { list: 'suggested' }}
        header={
          query ? null : (
            <Text role="heading" aria-level={2} variant="card">
              Travellers to follow
            </Text>
          )
        }
        emptyState={{
          icon: 'search-outline',
          title: query ? 'Nobody found' : 'No suggestions right now',
          message: 'Type the start of a name, or a whole handle.',
        }}
      />
    </Screen>
  );
}
