import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Row } from './Stack';

/**
 * Buttons that share the width, and wrap when they do not fit. `actions` are Button props, and the
 * other props apply to each. With `onDelete`, a Delete button comes first, away from the thumb.
 */
export function ButtonRow({ actions, onDelete, ...buttonProps }) {
  return (
    <Row style={styles.row}>
      {onDelete && (
        <Button
          {...buttonProps}
          variant="danger"
          icon="trash-outline"
          label="Delete"
          onPress={onDelete}
        />
      )}
      {actions.map((action, index) => (
        <Button key={index} style={styles.action} {...buttonProps} {...action} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  action: { flexGrow: 1, flexShrink: 1 },
});
