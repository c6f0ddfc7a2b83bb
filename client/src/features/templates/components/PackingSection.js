import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

export function PackingSection({ section: { items } }) {
  return (
    <Card>
      <Stack gap="sm">
        <Text role="heading" aria-level={3} variant="card">
          {items[0].category}
        </Text>
        {items.map(({ name, quantity }, index) => (
          <Row key={index}>
            <Text style={styles.fill}>{name}</Text>
            {quantity > 1 && <Text color="textMuted">×{quantity}</Text>}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
