import { useScrollToTop } from '@react-navigation/native';
import { MAX_SEARCH_QUERY_LENGTH } from '@roamfold/domain/journal';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button, IconButton } from '../../../components/Button';
import { SearchInput } from '../../../components/form/SearchInput';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createId } from '../../../services/ids';
import { createStyles } from '../../../styles/theme';
import { KindFilter } from '../../social/components/KindFilter';
import { PagedList } from '../../social/components/PagedList';
import { TemplateCard } from '../../templates/components/TemplateCard';
import { TEMPLATE_KINDS } from '../../templates/templateKinds';
import { useSearchLibraryInfiniteQuery } from '../../templates/templatesApi';

const DEBOUNCE_DELAY_MS = 250;

export function LibraryScreen({ navigation }) {
  const styles = useStyles();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [text, setText] = useState('');
  const [kind, setKind] = useState(null);
  const [isNewestFirst, setIsNewestFirst] = useState(false);
  const [searchText] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  const sortField = isNewestFirst ? 'createdAt' : 'copiedCount';
  const sortLabel = isNewestFirst ? 'Newest' : 'Most used';
  const query = useSearchLibraryInfiniteQuery({ query: searchText, kind, sortField });
  const { refetch } = query;
  // The tab stays mounted, and a browser has no pull to refresh.
  useEffect(() => navigation.addListener('tabPress', () => refetch()), [navigation, refetch]);
  const templatesById = new Map(
    query.currentData?.pages
      .flatMap((page) => page.templates)
      .map((template) => [template.id, template]),
  );
  const isFiltered = Boolean(searchText || kind);
  const guideAction = {
    label: 'Write a guide',
    icon: 'create-outline',
    onPress: () => navigation.navigate('TemplateEditor', { templateId: createId(), kind: 'guide' }),
  };

  return (
    <Screen
      header="hero"
      title="Library"
      actions={
        <>
          <Button
            variant="header"
            icon="albums-outline"
            label="Yours"
            accessibilityLabel="Your templates"
            isCompact
            onPress={() => navigation.navigate('Templates')}
          />
          <IconButton variant="header" {...guideAction} />
        </>
      }
      headerContent={
        <SearchInput
          label="Search the Library"
          placeholder="Title, town or country"
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
        />
      }
    >
      <PagedList
        ref={listRef}
        query={query}
        subject="The Library"
        rowHeight={108}
        header={
          <>
            <KindFilter kinds={TEMPLATE_KINDS} value={kind} onChange={setKind} />
            <Row style={styles.listHeading}>
              <Text role="heading" aria-level={2} variant="card">
                {isFiltered ? 'Results' : 'From travellers'}
              </Text>
              <Button
                variant="plain"
                icon="swap-vertical"
                label={sortLabel}
                accessibilityLabel={`Sorted by: ${sortLabel}`}
                isCompact
                onPress={() => setIsNewestFirst(!isNewestFirst)}
              />
            </Row>
          </>
        }
        renderItem={({ item: id }) => (
          <View style={styles.row}>
            <TemplateCard template={templatesById.get(id)} />
          </View>
        )}
        emptyState={{
          icon: isFiltered ? 'search-outline' : 'library-outline',
          title: isFiltered ? 'Nothing found' : 'Nothing here yet',
          message: isFiltered
            ? 'Try fewer words or a whole country.'
            : 'Be the first to share what you know.',
          action: guideAction,
        }}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  listHeading: {
    marginVertical: spacing.xs,
    marginRight: -spacing.md,
    justifyContent: 'space-between',
  },
  row: { paddingBottom: spacing.md },
}));
