import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@roamfold/domain/text';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTripMembers } from '../tripData/useTripMembers';

export function MemberBar({ trip }) {
  const navigation = useNavigation();
  const members = useTripMembers(trip);
  return (
    <Row>
      <AvatarStack people={members} size={30} />
      <Text variant="meta" color="textMuted" numberOfLines={1} style={styles.summary}>
        {members.length === 1 ? 'Just you' : formatCount(members.length, 'traveller')}
      </Text>
      <Button
        variant="secondary"
        isCompact
        icon="person-add-outline"
        label="Invite"
        onPress={() => navigation.navigate('Invite', { tripId: trip.id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
