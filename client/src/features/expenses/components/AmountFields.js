import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/form/fields';
import { Row } from '../../../components/Stack';

export function AmountFields({ control, name = 'amount', label = 'Amount' }) {
  return (
    <Row align="flex-start">
      <TextField
        control={control}
        name={name}
        label={label}
        inputMode="decimal"
        placeholder="0"
        style={styles.amount}
      />
      <TextField
        control={control}
        name="currencyCode"
        label="Currency"
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        normalizeText={(text) => text.trim().toUpperCase()}
        style={styles.currency}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { flex: 2 }, currency: { flex: 1 } });
