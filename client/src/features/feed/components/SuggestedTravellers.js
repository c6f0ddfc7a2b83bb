import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@roamfold/domain/text';
import { ScrollView } from 'react-native';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../styles/theme';
import { FollowButton } from '../../follows/components/FollowButton';
import { PersonAvatar } from '../../social/components/PersonAvatar';
import { useListPeopleInfiniteQuery } from '../../social/socialApi';
import { usePerson } from '../../social/socialSlice';

const MAX_SUGGESTION_COUNT = 8;

function SuggestionCard({ userId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const person = usePerson(userId);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Person', { userId })} style={styles.person}>
        <PersonAvatar person={person} size={56} />
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {person.displayName}
        </Text>
        <Text variant="meta" color="textMuted">
          {formatCount(person.postCount, 'post')}
        </Text>
      </Touchable>
      <FollowButton userId={userId} isCompact />
    </Card>
  );
}

export function SuggestedTravellers() {
  const styles = useStyles();
  const { data } = useListPeopleInfiniteQuery({ list: 'suggested' });
  const userIds = data?.pages[0].ids.slice(0, MAX_SUGGESTION_COUNT) ?? [];
  if (userIds.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="card">
        Travellers to follow
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {userIds.map((userId) => (
          <SuggestionCard key={userId} userId={userId} />
        ))}
      </ScrollView>
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroller: { marginHorizontal: -spacing.lg, marginBottom: spacing.lg },
  cards: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  card: { width: 148, padding: spacing.md, gap: spacing.sm },
  person: { alignItems: 'center' },
  name: { marginTop: spacing.xs },
}));
