import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { radii } from '../../styles/tokens';
import { useTrip } from '../tripData/useTrip';
import { useTripMember } from '../tripData/useTripMembers';

const DURATION_MS = 2000;
const START_OPACITY = 0.25;
const MAX_REMEMBERED_COUNT = 2000;

/** Rows remount as they scroll or move, and each change should flash once. */
const flashedVersions = new Set();

/** Flashes a record in the colour of the member who changed it, and leaves a dot for this visit. */
export function ChangeHighlight({ tripId, record, borderRadius = radii.lg }) {
  const { name, color } = useTripMember(useTrip(tripId), record.updatedBy);
  const version = `${record.id}@${record.savedAt}`;
  const [opacity] = useState(() =>
    flashedVersions.has(version) ? null : new Animated.Value(START_OPACITY),
  );

  useEffect(() => {
    if (!opacity) return undefined;
    if (flashedVersions.size >= MAX_REMEMBERED_COUNT) flashedVersions.clear();
    flashedVersions.add(version);
    const useNativeDriver = Platform.OS !== 'web';
    const animation = Animated.timing(opacity, {
      toValue: 0,
      duration: DURATION_MS,
      useNativeDriver,
    });
    animation.start();
    return animation.stop;
  }, [opacity, version]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.highlight]}>
      {opacity && (
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: color, borderRadius, opacity }]}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={`Changed by ${name}`}
        style={[styles.dot, { backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: { pointerEvents: 'none', justifyContent: 'center' },
  dot: { width: 8, height: 8, marginLeft: -4, borderRadius: radii.pill },
});
