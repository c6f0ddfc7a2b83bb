import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';

/** The ways into search and Memories, for the header of Trips. */
export function MemoriesBar() {
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        isCompact
        variant="header"
        icon="search"
        label="Search"
        accessibilityLabel="Search your trips and journal"
        onPress={() => navigation.navigate('TripSearch')}
        style={styles.search}
      />
      <Button
        isCompact
        variant="header"
        icon="earth-outline"
        label="Memories"
        onPress={() => navigation.navigate('Memories')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ search: { flex: 1, justifyContent: 'flex-start' } });
