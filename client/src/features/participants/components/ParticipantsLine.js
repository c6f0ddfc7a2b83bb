import { hasParticipants } from '@roamfold/domain/participants';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useMemberNames } from '../../tripData/hooks/useMemberNames';
import { useTrip } from '../../tripData/hooks/useTrip';

/** Who is going to an item or booking. One that is for everyone shows nothing. */
export function ParticipantsLine({ record, ...lineProps }) {
  return hasParticipants(record) && <NamesLine userIds={record.participantIds} {...lineProps} />;
}

function NamesLine({ tripId, userIds, isCompact = false }) {
  const names = useMemberNames(useTrip(tripId), userIds) || 'Former members';
  return (
    <Row gap={isCompact ? 'xs' : 'md'} align={isCompact ? 'center' : 'flex-start'}>
      <Icon name="people-outline" size={isCompact ? 14 : 20} color="teal" />
      {isCompact ? (
        <Text variant="meta" color="teal" numberOfLines={1} style={styles.names}>
          {names}
        </Text>
      ) : (
        <Text style={styles.names}>Going: {names}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
