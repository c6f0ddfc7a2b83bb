import { View } from 'react-native';
import { Text } from './Text';
import { createStyles } from '../styles/theme';

export function NumberCircle({ number, isCurrent = false }) {
  const styles = useStyles();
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
    width: 30,
    height: 30,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  current: { backgroundColor: colors.accent },
}));
