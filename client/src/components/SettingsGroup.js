import { StyleSheet } from 'react-native';
import { spacing } from '../styles/tokens';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

export function SettingsGroup({ title, children }) {
  return (
    <Stack gap="sm">
      {title && (
        <Text role="heading" variant="label" color="textMuted">
          {title}
        </Text>
      )}
      <Card style={styles.card}>{children}</Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
