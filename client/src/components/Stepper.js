import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

export function Stepper({ label, value, onChange, min, max }) {
  return (
    <Row role="group" aria-label={label} gap="xs">
      <IconButton
        icon="remove"
        variant="secondary"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="card" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="secondary"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36 } });
