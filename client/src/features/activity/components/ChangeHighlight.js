import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { radii } from '../../../styles/tokens';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useTripMember } from '../../tripData/hooks/useTripMembers';

const DURATION_MS = 2000;
const START_OPACITY = 0.25;
const MAX_REMEMBERED_COUNT = 2000;

/** A CSS animation runs off the JavaScript thread in a browser too. */
const FLASH_STYLE = {
  opacity: 0,
  animationName: css.keyframes({ from: { opacity: START_OPACITY }, to: { opacity: 0 } }),
  animationDuration: DURATION_MS,
  animationTimingFunction: 'ease-in-out',
};

/** Rows remount as they scroll or move, and each change should flash once. */
const flashedVersions = new Set();

/** Flashes a record in the colour of the member who changed it, and leaves a dot for this visit. */
export function ChangeHighlight({ tripId, record }) {
  const { name, color } = useTripMember(useTrip(tripId), record.updatedBy);
  const version = `${record.id}@${record.savedAt}`;
  const [shouldFlash] = useState(() => !flashedVersions.has(version));

  useEffect(() => {
    if (flashedVersions.size >= MAX_REMEMBERED_COUNT) flashedVersions.clear();
    flashedVersions.add(version);
  }, [version]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.highlight]}>
      {shouldFlash && (
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            FLASH_STYLE,
            { backgroundColor: color, borderRadius: radii.lg },
          ]}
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
