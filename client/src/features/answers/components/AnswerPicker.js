import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, useTheme } from '../../../styles/theme';
import { ANSWER_OPTIONS } from '../answerAppearance';

/** Pressing the selected answer again calls `onChange(null)`. */
export function AnswerPicker({ label, value, onChange, style }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <Row role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {ANSWER_OPTIONS.map((option) => {
        const isSelected = option.choice === value;
        const { background, foreground } = tones[option.tone];
        const color = isSelected ? foreground : 'textMuted';
        const selectedStyle = { backgroundColor: colors[background], borderColor: colors[color] };
        return (
          <Touchable
            key={option.choice}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : option.choice)}
            style={[styles.option, isSelected && selectedStyle]}
          >
            <Icon
              name={isSelected ? option.icon : `${option.icon}-outline`}
              size={15}
              color={color}
            />
            <Text variant="label" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  group: { flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
