import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { openPlaceWithNotice } from '../../../components/externalApps';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';

/** Describes the stop at `index`, and steps through the others, also those under another pin. */
export function StopPanel({ stops, index, onSelect }) {
  const navigation = useNavigation();
  const { label, detail, placeName, lat, lng, entryParams } = stops[index];
  return (
    <>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous place"
          isDisabled={index === 0}
          onPress={() => onSelect(stops[index - 1])}
        />
        <View aria-live="polite" style={styles.fill}>
          <Text variant="card" align="center" numberOfLines={1}>
            {label}
          </Text>
          <Text variant="meta" color="textMuted" align="center" numberOfLines={1}>
            {detail}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next place"
          isDisabled={index === stops.length - 1}
          onPress={() => onSelect(stops[index + 1])}
        />
      </Row>
      <Row>
        <Button
          isCompact
          variant="secondary"
          icon="navigate-outline"
          label="Open in Maps"
          onPress={() => openPlaceWithNotice({ name: placeName ?? label, lat, lng })}
          style={styles.fill}
        />
        {entryParams && (
          <Button
            isCompact
            variant="primary"
            icon="book-outline"
            label="Read entry"
            onPress={() => navigation.navigate('JournalEntry', entryParams)}
            style={styles.fill}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
