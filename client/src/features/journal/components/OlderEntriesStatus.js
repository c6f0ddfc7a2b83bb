import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { SkeletonList } from '../../../components/States';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/tokens';

/** Stands for the part of a journal that is not on the device yet. */
export function OlderEntriesStatus() {
  if (useIsOnline()) return <SkeletonList rowCount={1} rowHeight={120} />;
  return (
    <Banner
      icon="cloud-offline-outline"
      message="Older entries appear when you reconnect."
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: spacing.lg } });
