import { View } from 'react-native';
import { createStyles, useTheme } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline message. `action` is `{ label, onPress }`. */
export function Banner({ message, title, tone = 'neutral', icon, action, style }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { background, foreground } = tones[tone];
  const isError = tone === 'danger';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle')} color={foreground} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="strong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'meta' : 'label'} color={foreground}>
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" isCompact {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  banner: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
}));
