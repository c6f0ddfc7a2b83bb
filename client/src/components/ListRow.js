import { View } from 'react-native';
import { createStyles } from '../styles/theme';
import { Icon, IconCircle } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `trailing` is rendered outside the pressable area, so it may be a control. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = false,
  isDestructive = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconCircle name={icon} tone={isDestructive ? 'danger' : 'neutral'} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: {
    flex: 1,
    minHeight: 56,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
}));
