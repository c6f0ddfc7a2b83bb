import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useTheme } from '../styles/theme';

/** A decorative Ionicons glyph. `color` is a colour token. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}

export function IconCircle({ name, tone = 'neutral', size = 40 }) {
  const { colors, tones } = useTheme();
  const { background, foreground } = tones[tone];
  const style = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[background],
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View style={style}>
      <Icon name={name} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}
