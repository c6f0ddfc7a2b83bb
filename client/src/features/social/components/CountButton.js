import { formatCount } from '@roamfold/domain/text';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../styles/theme';

export function CountButton({
  icon,
  iconSize = 22,
  color = 'textMuted',
  count,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} size={iconSize} color={color} />
      <Text variant="label" color={color} style={styles.count}>
        {count > 0 ? count.toLocaleString('en-US') : ''}
      </Text>
    </Touchable>
  );
}

/** `like` comes from `useLike`. `subject` completes the label, as in "Like comment". */
export function LikeButton({ like: { isLiked, likeCount, toggleLike }, subject, iconSize }) {
  return (
    <CountButton
      label={`${isLiked ? 'Unlike' : 'Like'} ${subject}, ${formatCount(likeCount, 'like')}`}
      icon={isLiked ? 'heart' : 'heart-outline'}
      iconSize={iconSize}
      color={isLiked ? 'danger' : 'textMuted'}
      count={likeCount}
      onPress={toggleLike}
    />
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  // One digit is reserved, so that the first like moves no other control.
  count: { minWidth: spacing.sm },
}));
