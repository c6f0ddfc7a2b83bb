import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../styles/theme';
import { useMapFrame } from './useMapFrame';

/**
 * The decorative picture of a trip or post that has no photo. `places` are
 * `{ lat, lng, countryCode }` in travel order, such as a trip's legs. `style` sets the size, and
 * `children` are drawn on top.
 */
export function MapCover({ places, style, children }) {
  const styles = useStyles();
  const { renderers, size, handleLayout } = useMapFrame();
  return (
    <View style={[styles.cover, style]} onLayout={handleLayout}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {renderers && <renderers.CoverArtwork size={size} places={places} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { overflow: 'hidden', backgroundColor: colors.headerEnd },
}));
