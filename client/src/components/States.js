import { useWindowDimensions, View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { createStyles } from '../styles/theme';
import { sizes } from '../styles/tokens';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const MIN_HEIGHT_FOR_COVER = 160;

/** `action` holds Button props: `{ label, onPress, icon? }`. */
export function EmptyState({ icon, tone = 'accent', title, message, action, children }) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < sizes.shortWindowHeight;
  return (
    <View style={[styles.state, isCompact && styles.compactState]}>
      <IconCircle name={icon} tone={tone} size={isCompact ? 48 : 72} />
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

/** Has the shape of a card with a cover when it is tall, and of a row with a thumbnail otherwise. */
function SkeletonRow({ height, opacity }) {
  const styles = useStyles();
  const hasCover = height >= MIN_HEIGHT_FOR_COVER;
  const imageHeight = height * (hasCover ? 0.6 : 0.55);
  const Container = hasCover ? Stack : Row;
  return (
    <Container gap="md" style={[styles.skeletonCard, { minHeight: height, opacity }]}>
      <Skeleton
        width={hasCover ? '100%' : imageHeight}
        height={imageHeight}
        style={styles.skeletonImage}
      />
      <Stack gap="sm" style={styles.skeletonLines}>
        <Skeleton width="70%" height={14} />
        <Skeleton width="40%" height={10} />
      </Stack>
    </Container>
  );
}

export function SkeletonList({ rowCount = 4, rowHeight = 72 }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} height={rowHeight} opacity={1 - (0.8 * index) / rowCount} />
      ))}
    </View>
  );
}

/** A `SkeletonList` for data that is on its way, or `offlineMessage` while it cannot be. */
export function LoadingState({ offlineMessage, ...skeletonProps }) {
  return useIsOnline() ? (
    <SkeletonList {...skeletonProps} />
  ) : (
    <OfflineState message={offlineMessage} />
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
  compactState: { paddingVertical: spacing.md, gap: spacing.xs },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320, marginBottom: spacing.md },
  action: { minWidth: 160 },
  skeleton: { borderRadius: radii.lg, backgroundColor: colors.border },
  skeletonCard: { padding: spacing.md, borderRadius: radii.lg, backgroundColor: colors.surface },
  skeletonLines: { flexGrow: 1, justifyContent: 'center' },
  skeletonImage: { borderRadius: radii.md },
  list: { padding: spacing.lg, gap: spacing.md, overflow: 'hidden', flexShrink: 1 },
}));
