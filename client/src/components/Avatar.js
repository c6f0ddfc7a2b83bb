import { StyleSheet, View } from 'react-native';
import { getMemberColor } from '../styles/colors';
import { createStyles } from '../styles/theme';
import { Photo } from './media/Photo';
import { Text } from './Text';

function getInitial(name) {
  const [firstCharacter = ''] = name?.trim() ?? '';
  return firstCharacter.toUpperCase();
}

/** Decorative: show or announce the name beside it. The photo `avatarKey` covers the initial. */
export function Avatar({ userId, name, avatarKey, size = 40, color, isOnline = false }) {
  const styles = useStyles();
  const backgroundColor = color ?? getMemberColor(userId ?? '');
  const dotSize = Math.max(11, size * 0.3);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Text
          variant="card"
          color="onMember"
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {getInitial(name)}
        </Text>
        {avatarKey && <Photo mediaKey={avatarKey} isTransparent style={StyleSheet.absoluteFill} />}
      </View>
      {isOnline && (
        <View testID="presence-dot" style={[styles.dot, { width: dotSize, height: dotSize }]} />
      )}
    </View>
  );
}

/** `people` are Avatar props: `{ userId, name, isOnline?, color?, avatarKey? }`. */
export function AvatarStack({ people, size = 28, maxCount = 4 }) {
  const styles = useStyles();
  const hiddenCount = people.length - maxCount;
  const label = people
    .map(({ name, isOnline }) => (isOnline ? `${name} (online)` : name))
    .join(', ');
  return (
    <View accessible role="img" aria-label={label} style={styles.stack}>
      {people.slice(0, maxCount).map((person, index) => (
        <View key={person.userId} style={[styles.ring, { zIndex: maxCount - index }]}>
          <Avatar {...person} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.ring}>
          <View style={[styles.circle, styles.overflow, { minWidth: size, height: size }]}>
            <Text variant="caption" color="primary" allowFontScaling={false}>
              +{hiddenCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  circle: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
  stack: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  ring: {
    marginLeft: -spacing.sm,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  overflow: { paddingHorizontal: 6, backgroundColor: colors.surfaceMuted },
}));
