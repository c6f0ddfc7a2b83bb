import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { useSignOut } from '../useSignOut';

export function OwnProfileScreen() {
  const { userId, email, profile } = useAccount();
  const signOut = useSignOut();
  return (
    <Screen header="hero" title="Profile" isScrollable>
      <Card>
        <Row gap="lg">
          <Avatar userId={userId} name={profile.displayName} size={64} />
          <View style={styles.names}>
            <Text variant="section">{profile.displayName}</Text>
            <Text color="textMuted">@{profile.handle}</Text>
          </View>
        </Row>
      </Card>
      <Card>
        <ListRow icon="mail-outline" title="E-mail" subtitle={email} />
        <ListRow icon="log-out-outline" title="Sign out" hasChevron onPress={signOut} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
