import { formatDistance, hasPosition } from '@roamfold/domain/geo';
import { getJourneyTotals } from '@roamfold/domain/journeys';
import { joinDetails } from '@roamfold/domain/text';
import { formatWeekdayDate } from '@roamfold/domain/time';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PhotoGrid } from '../../../components/media/PhotoGrid';
import { NumberCircle } from '../../../components/NumberCircle';
import { Row, Stack } from '../../../components/Stack';
import { createCountStat, StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../hooks/useProfiles';
import { useSession } from '../../../store/SessionProvider';
import { createStyles } from '../../../styles/theme';
import { RouteMap } from '../../journeys/components/RouteMap';
import { useSocialAction } from '../../social/useSocialAction';
import { AddIdeaSheet } from './AddIdeaSheet';

const WITHDRAWAL_CONFIRMATION = {
  title: 'Withdraw your entry?',
  message: 'Its text and photos leave this post for good. It stays in the trip’s journal.',
  confirmLabel: 'Withdraw',
};

export function RouteSection({ post: { dayCount }, section: { legs, itemCount } }) {
  const { countryCodes, distanceKm } = getJourneyTotals(legs);
  const stats = [
    dayCount > 0 && createCountStat(dayCount, 'day'),
    itemCount > 0 && createCountStat(itemCount, 'item'),
    countryCodes.length > 0 && createCountStat(countryCodes.length, 'country', 'countries'),
    distanceKm > 0 && { value: formatDistance(distanceKm), label: 'route' },
  ];
  return (
    <Stack gap="md">
      {legs.some(hasPosition) && <RouteMap legs={legs} />}
      <Card>
        <StatRow stats={stats.filter(Boolean)} />
      </Card>
    </Stack>
  );
}

function PublicItemRow({ item, number, onAdd }) {
  const styles = useStyles();
  const { title, time, placeName, note } = item;
  const details = joinDetails(time, placeName);
  return (
    <Row testID="post-item" gap="md" align="flex-start">
      <NumberCircle number={number} />
      <View style={styles.itemTexts}>
        <Text variant="strong">{title}</Text>
        {details ? (
          <Text variant="meta" color="teal">
            {details}
          </Text>
        ) : null}
        {note ? <Text color="textMuted">{note}</Text> : null}
      </View>
      {onAdd && (
        <IconButton
          icon="add-circle-outline"
          label={`Add ${title} to a trip`}
          onPress={() => onAdd(item)}
          style={styles.addButton}
        />
      )}
    </Row>
  );
}

export function DaySection({ post, section: { dayNumber, date, destinationName, items } }) {
  const [addedItem, setAddedItem] = useState(null);
  return (
    <Card>
      <Stack gap="md">
        <View>
          <Text role="heading" aria-level={3} variant="card">
            Day {dayNumber}
          </Text>
          <Text variant="meta" color="textMuted">
            {joinDetails(date && formatWeekdayDate(date), destinationName)}
          </Text>
        </View>
        {items.map((item, index) => (
          <PublicItemRow
            key={index}
            item={item}
            number={index + 1}
            onAdd={post.id && setAddedItem}
          />
        ))}
      </Stack>
      {addedItem && <AddIdeaSheet item={addedItem} onClose={() => setAddedItem(null)} />}
    </Card>
  );
}

export function EntrySection({ post, section }) {
  const styles = useStyles();
  const { userId } = useSession();
  const { runAction, isRunning } = useSocialAction();
  const { entryId, authorId, dayNumber, text, placeName, photos } = section;
  const coauthor = useProfile(authorId === post.authorId ? null : authorId);
  const details = joinDetails(
    dayNumber && `Day ${dayNumber}`,
    placeName,
    coauthor && `by ${coauthor.displayName}`,
  );
  const withdrawEntry = () =>
    runAction(
      'withdrawEntry',
      { postId: post.id, entryId },
      { confirmation: WITHDRAWAL_CONFIRMATION, successMessage: 'Entry withdrawn' },
    );
  return (
    <Card isPadded={false}>
      <PhotoGrid photos={photos} caption={placeName} />
      <Stack gap="xs" style={styles.entryBody}>
        <Text variant="label" color="teal">
          {details || 'Journal entry'}
        </Text>
        {text ? <Text selectable>{text}</Text> : null}
        {coauthor?.id === userId && (
          <Button
            label="Withdraw from this post"
            variant="secondary"
            isCompact
            isLoading={isRunning}
            onPress={withdrawEntry}
            style={styles.withdrawButton}
          />
        )}
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  itemTexts: { flex: 1, paddingTop: spacing.xs },
  addButton: { marginVertical: -7, marginHorizontal: -spacing.sm },
  entryBody: { padding: spacing.lg },
  withdrawButton: { marginTop: spacing.sm },
}));
