import { getPlaceDetail } from '@roamfold/domain/itinerary';
import { joinDetails } from '@roamfold/domain/text';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../styles/tokens';
import { describeTally } from '../../answers/answerAppearance';
import { AnswerTally } from '../../answers/components/AnswerTally';
import { CommentCount } from '../../discussion/components/CommentCount';
import { useThread } from '../../discussion/hooks/useThreads';
import { ParticipantsLine } from '../../participants/components/ParticipantsLine';
import { useTrip } from '../../tripData/hooks/useTrip';

/** The pressable part of an item's card. `leading` and `trailing` are decorative. */
export function ItemSummary({ tripId, item, leading, trailing, titleLineCount, onSelect, style }) {
  const trip = useTrip(tripId);
  const thread = useThread(tripId, item.id);
  const details = joinDetails(getPlaceDetail(item), item.note?.split('\n')[0]);
  const hasDetails = Boolean(item.time || details);
  const tallyText = describeTally(item, trip.memberIds);
  const unreadText = thread.unreadCount > 0 && 'unread comments';
  return (
    <Touchable
      label={[item.title, item.time, item.placeName, tallyText, unreadText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(item.id)}
      style={[styles.summary, style]}
    >
      {leading}
      <View style={styles.texts}>
        <Row gap="xs">
          <Text
            testID="item-title"
            variant="strong"
            numberOfLines={titleLineCount ?? (hasDetails ? 1 : 2)}
            style={styles.texts}
          >
            {item.title}
          </Text>
          <CommentCount thread={thread} />
        </Row>
        {hasDetails && (
          <Text variant="meta" color="textMuted" numberOfLines={1}>
            {item.time ? (
              <Text variant="label" color="teal">
                {item.time}
              </Text>
            ) : null}
            {item.time && details ? ' · ' : null}
            {details}
          </Text>
        )}
        <ParticipantsLine isCompact tripId={tripId} record={item} />
        {tallyText && <AnswerTally trip={trip} item={item} />}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
