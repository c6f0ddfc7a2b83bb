import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { copyWithNotice } from '../../../components/transferText';
import { createStyles } from '../../../styles/theme';

export function ConfirmationCode({ code, style }) {
  const styles = useStyles();
  return (
    <Touchable
      label={`Copy confirmation code ${code}`}
      onPress={() => copyWithNotice(code, 'Confirmation code')}
      style={[styles.row, style]}
    >
      <Text variant="meta" color="textMuted">
        Confirmation
      </Text>
      <Text variant="strong" align="right" style={styles.code}>
        {code}
      </Text>
      <Icon name="copy-outline" size={18} color="teal" />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  code: { flex: 1, letterSpacing: 0.8 },
}));
