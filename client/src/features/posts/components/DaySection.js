import { getPlaceDetail } from '@roamfold/domain/itinerary';
import { removeTemplateCodes } from '@roamfold/domain/templates';
import { joinDetails } from '@roamfold/domain/text';
import { formatWeekdayDate } from '@roamfold/domain/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { NumberCircle } from '../../../components/NumberCircle';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';
import { AddIdeaSheet } from './AddIdeaSheet';

function PublicItemRow({ item, number, onAdd }) {
  const { title, time, note } = item;
  const details = joinDetails(time, getPlaceDetail(item));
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
  const addItem = (item) => setAddedItem(removeTemplateCodes(post, item));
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
          <PublicItemRow key={index} item={item} number={index + 1} onAdd={post.id && addItem} />
        ))}
      </Stack>
      {addedItem && <AddIdeaSheet item={addedItem} onClose={() => setAddedItem(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  itemTexts: { flex: 1, paddingTop: spacing.xs },
  addButton: { marginVertical: -7, marginHorizontal: -spacing.sm },
});
