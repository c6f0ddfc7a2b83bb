import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { useAccount } from '../../../hooks/useAccount';
import { useLiveQuery } from '../../../hooks/useLiveQuery';

const MAX_COUNTED_REQUEST_COUNT = 9;

export function OwnProfileActions() {
  const navigation = useNavigation();
  const { userId, profile } = useAccount();
  const requests = useLiveQuery({
    path: `users/${userId}/followRequests`,
    limit: MAX_COUNTED_REQUEST_COUNT + 1,
  });
  const requestCount = requests?.length ?? 0;
  const countLabel =
    requestCount > MAX_COUNTED_REQUEST_COUNT ? `${MAX_COUNTED_REQUEST_COUNT}+` : requestCount;
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button };
  return (
    <>
      <Row>
        <Button
          {...buttonProps}
          label="Edit profile"
          icon="create-outline"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          {...buttonProps}
          label="Saved"
          accessibilityLabel="Saved posts"
          icon="bookmark-outline"
          onPress={() => navigation.navigate('SavedPosts')}
        />
      </Row>
      {(profile.shouldApproveFollowers || requestCount > 0) && (
        <ListRow
          icon="person-add-outline"
          title="Follow requests"
          subtitle={requestCount > 0 ? `${countLabel} waiting` : 'None waiting'}
          hasChevron
          onPress={() => navigation.navigate('FollowRequests')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
