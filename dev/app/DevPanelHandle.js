import { Touchable } from '@roamfold/client/src/components/Touchable';
import { createStyles } from '@roamfold/client/src/styles/theme';
import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';

const DevPanel = lazy(async () => ({ default: (await import('./DevPanel')).DevPanel }));

/** A tab within the right margin of every screen, where it covers no control. */
export function DevPanelHandle() {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label="Open the dev panel" onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={styles.tab} />
      </Touchable>
      <Suspense>{isOpen && <DevPanel onClose={() => setIsOpen(false)} />}</Suspense>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { position: 'absolute', right: 0, top: '55%', width: spacing.lg, alignItems: 'flex-end' },
  tab: {
    width: spacing.sm,
    height: 64,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.teal,
  },
}));
