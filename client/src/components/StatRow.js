import { StyleSheet, View } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';

export function createCountStat(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return { value: count.toLocaleString('en-US'), label: count === 1 ? singularNoun : pluralNoun };
}

/** Large figures side by side. `stats` are `{ value, label }`. */
export function StatRow({ stats }) {
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="section">{value}</Text>
          <Text variant="meta" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap' }, stat: { flexGrow: 1 } });
