import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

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
