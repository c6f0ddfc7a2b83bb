import { View } from 'react-native';
import { IconCircle } from './Icon';
import { Text } from './Text';
import { createStyles } from '../styles/theme';

const SIZE = 30;

export function NumberCircle({ number, isCurrent = false, isDone = false }) {
  const styles = useStyles();
  if (isDone) return <IconCircle name="checkmark" tone="success" size={SIZE} />;
  return (
    <View style={[styles.circle, isCurrent && styles.current]}>
      <Text variant="label" color={isCurrent ? 'onAccent' : 'onPrimary'} allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  current: { backgroundColor: colors.accent },
}));
