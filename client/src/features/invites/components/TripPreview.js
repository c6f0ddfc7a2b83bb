import { formatDateRange } from '@roamfold/domain/time';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../hooks/useProfiles';

/** A trip that the user may join. `describeHost(name)` is the line above its title. */
export function TripPreview({ tripPreview, hostId, describeHost }) {
  const { title, destinationName, startDate, endDate } = tripPreview;
  const { displayName, avatarKey } = useProfile(hostId);
  return (
    <Row gap="md" align="flex-start">
      <Avatar userId={hostId} name={displayName} avatarKey={avatarKey} size={44} />
      <View style={styles.texts}>
        <Text variant="meta" color="textMuted">
          {describeHost(displayName)}
        </Text>
        <Text variant="card">{title}</Text>
        <Text variant="label" color="teal">
          {destinationName} · {formatDateRange(startDate, endDate)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
