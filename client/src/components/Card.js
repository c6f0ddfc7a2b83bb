import { View } from 'react-native';
import { createStyles } from '../styles/theme';
import { Touchable } from './Touchable';

/** With `onPress` the card is one button named `label`, and must contain no other control. */
export function Card({ onPress, label, isPadded = true, style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  if (onPress)
    return <Touchable label={label} onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
}));
