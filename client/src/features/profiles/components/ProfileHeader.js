import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../styles/theme';
import { useFollow } from '../../follows/hooks/useFollow';
import { PersonAvatar } from '../../social/components/PersonAvatar';

function ProfileCount({ count, label, onPress }) {
  const styles = useStyles();
  const texts = (
    <>
      <Text variant="section">{count.toLocaleString('en-US')}</Text>
      <Text variant="meta" color="textMuted">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable label={`${count} ${label}`} onPress={onPress} style={styles.count}>
      {texts}
    </Touchable>
  ) : (
    <View accessible style={styles.count}>
      {texts}
    </View>
  );
}

/** `children` are the profile's buttons. */
export function ProfileHeader({ person, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { followerCount } = useFollow(person);
  const { id: userId, postCount = 0, followingCount } = person;
  return (
    <Card>
      <Stack gap="md">
        <Row gap="md">
          <PersonAvatar person={person} size={68} />
          <View style={styles.names}>
            <Text role="heading" aria-level={2} variant="section">
              {person.displayName}
            </Text>
            <Text color="textMuted">@{person.handle}</Text>
            {person.isFollower && <Badge label="Follows you" style={styles.badge} />}
          </View>
        </Row>
        {person.bio ? <Text selectable>{person.bio}</Text> : null}
        <Row gap="xs" style={styles.counts}>
          <ProfileCount count={postCount} label={postCount === 1 ? 'post' : 'posts'} />
          <ProfileCount
            count={followerCount}
            label={followerCount === 1 ? 'follower' : 'followers'}
            onPress={() => navigation.navigate('Followers', { userId })}
          />
          <ProfileCount
            count={followingCount}
            label="following"
            onPress={() => navigation.navigate('Following', { userId })}
          />
        </Row>
        {children}
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  names: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
  counts: { borderRadius: radii.md, backgroundColor: colors.background },
  count: { flex: 1, paddingVertical: spacing.sm, alignItems: 'center' },
}));
