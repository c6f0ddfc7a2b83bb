import { View } from 'react-native';
import { createStyles } from '../styles/theme';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Text } from './Text';

/** `action` holds Button props: `{ label, onPress, icon? }`. */
export function EmptyState({ icon, tone = 'accent', title, message, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <IconCircle name={icon} tone={tone} size={72} />
      <Text role="heading" aria-level={2} variant="section" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function ErrorState({ title = 'Something went wrong', message, onRetry, children }) {
  const action = onRetry && { label: 'Try again', variant: 'primary', onPress: onRetry };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={action}
    >
      {children}
    </EmptyState>
  );
}

export function OfflineState({ message }) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title="You’re offline"
      message={message}
    />
  );
}

export function Skeleton({ width = '100%', height = 16, style }) {
  const styles = useStyles();
  return <View style={[styles.skeleton, { width, height }, style]} />;
}

export function SkeletonList({ rowCount = 4, rowHeight = 72 }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton
          key={index}
          height={rowHeight}
          style={{ opacity: 0.7 - (0.6 * index) / rowCount }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  state: {
    flexGrow: 1,
    padding: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320, marginBottom: spacing.md },
  action: { minWidth: 160 },
  skeleton: { borderRadius: radii.lg, backgroundColor: colors.border },
  list: { padding: spacing.lg, gap: spacing.md, overflow: 'hidden', flexShrink: 1 },
}));
