import { View } from 'react-native';
import { createStyles } from '../../styles/theme';
import { Text } from '../Text';

/** The pin's box, and the point in it that marks the position. */
export const PIN_LAYOUT = { width: 48, height: 64, anchorX: 24, anchorY: 52 };

const DOT_SIZE = 16;
const TAIL_HEIGHT = 7;

export function isDotMarker({ number, content }) {
  return !content && number == null;
}

/** A pin with the marker's `content` or `number`, or a dot when it has neither. */
export function MapPin({ marker, isSelected }) {
  const { number, content } = marker;
  const styles = useStyles();
  if (isDotMarker(marker)) {
    return (
      <View style={styles.box}>
        <View style={[styles.dot, isSelected && styles.selected]} />
      </View>
    );
  }
  return (
    <View style={styles.box}>
      <View style={styles.tail} />
      <View style={[styles.head, content && styles.contentHead, isSelected && styles.selected]}>
        {content ? (
          <View style={styles.content}>{content}</View>
        ) : (
          <Text
            variant="label"
            color={isSelected ? 'onAccent' : 'onPrimary'}
            allowFontScaling={false}
          >
            {number}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => {
  const anchorInset = PIN_LAYOUT.height - PIN_LAYOUT.anchorY;
  const disc = {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onImage,
    backgroundColor: colors.primary,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  };
  return {
    box: { width: PIN_LAYOUT.width, height: PIN_LAYOUT.height, alignItems: 'center' },
    dot: { ...disc, bottom: anchorInset - DOT_SIZE / 2, width: DOT_SIZE, height: DOT_SIZE },
    head: {
      ...disc,
      bottom: anchorInset + TAIL_HEIGHT - 2,
      minWidth: 30,
      height: 30,
      paddingHorizontal: 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    contentHead: { width: 46, height: 46 },
    content: {
      width: 38,
      height: 38,
      borderRadius: radii.pill,
      overflow: 'hidden',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surface,
    },
    tail: {
      position: 'absolute',
      bottom: anchorInset + 1,
      width: 12,
      height: 12,
      borderRadius: 2,
      backgroundColor: colors.primary,
      transform: [{ rotate: '45deg' }],
    },
    selected: { backgroundColor: colors.accent },
  };
});
