import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * One of several pages that fill the same parent. It mounts when it is first active. While inactive
 * it keeps its layout, and so its scroll position, but takes no touch or keyboard focus.
 */
export function RetainedPage({ isActive, children }) {
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) setWasActive(true);
  return (
    <View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}>
      {wasActive && children}
    </View>
  );
}

const styles = StyleSheet.create({
  inactive: Platform.select({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
