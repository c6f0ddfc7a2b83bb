import { getPlaceDetail } from '@roamfold/domain/itinerary';
import { joinDetails } from '@roamfold/domain/text';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';
import { useItemActions } from '../hooks/useItemActions';

export function TodayItemRow({ tripId, item }) {
  const { setIsDone, startEntry } = useItemActions(tripId, item);
  const details = joinDetails(item.time, getPlaceDetail(item));
  return (
    <Row style={styles.row}>
      <Checkbox
        label={item.title}
        isChecked={Boolean(item.isDone)}
        onChange={setIsDone}
        style={styles.fill}
      >
        <View style={styles.fill}>
          <Text variant="strong" color={item.isDone ? 'textMuted' : 'text'} numberOfLines={2}>
            {item.title}
          </Text>
          {details ? (
            <Text variant="meta" color="textMuted" numberOfLines={1}>
              {details}
            </Text>
          ) : null}
        </View>
      </Checkbox>
      <IconButton
        icon="create-outline"
        color="teal"
        label={`Write about ${item.title}`}
        onPress={startEntry}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm, paddingLeft: spacing.lg },
  fill: { flex: 1 },
});
