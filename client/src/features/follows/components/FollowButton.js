import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/Dialog';
import { useSession } from '../../../store/SessionProvider';
import { usePerson } from '../../social/socialSlice';
import { useFollow } from '../hooks/useFollow';

const STATUS_LABELS = { none: 'Follow', requested: 'Requested', following: 'Following' };

function FollowToggle({ person, variant = 'primary', ...buttonProps }) {
  const { followStatus, toggleFollow } = useFollow(person);
  const label = STATUS_LABELS[followStatus];

  async function confirmAndToggle() {
    const needsConfirmation = followStatus === 'following' && person.shouldApproveFollowers;
    const confirmation = {
      title: `Unfollow ${person.displayName}?`,
      message: 'To follow again, you’d need their approval.',
      confirmLabel: 'Unfollow',
    };
    if (!needsConfirmation || (await confirmAction(confirmation))) toggleFollow();
  }

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${person.displayName}`}
      variant={followStatus === 'none' ? variant : 'secondary'}
      onPress={confirmAndToggle}
      style={styles.button}
      {...buttonProps}
    />
  );
}

/** Shows nothing for the user themselves, or until the person has loaded. */
export function FollowButton({ userId, ...buttonProps }) {
  const session = useSession();
  const person = usePerson(userId);
  if (!person || userId === session.userId) return null;
  return <FollowToggle person={person} {...buttonProps} />;
}

/** Every status has the same width, so that a column of buttons aligns. */
const styles = StyleSheet.create({ button: { minWidth: 88 } });
