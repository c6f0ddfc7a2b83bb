import { ListRow } from '@roamfold/client/src/components/ListRow';
import { showNotice } from '@roamfold/client/src/components/Notice';
import { Sheet } from '@roamfold/client/src/components/Sheet';
import { SwitchRow } from '@roamfold/client/src/components/SwitchRow';
import { Text } from '@roamfold/client/src/components/Text';
import { useIsOnline } from '@roamfold/client/src/hooks/useIsOnline';
import { useServices } from '@roamfold/client/src/hooks/useServices';
import { getErrorMessage } from '@roamfold/client/src/services/errorMessages';
import { View } from 'react-native';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demoData/demoAccounts';
import { MediaStoreSwitches } from './MediaStoreSwitches';
import { TestPushRow } from './TestPushRow';

export function DevPanel({ onClose }) {
  const { auth, connectivity } = useServices();
  const isOnline = useIsOnline();

  async function switchAccount(email) {
    try {
      await auth.signIn(email, DEMO_PASSWORD);
      onClose();
    } catch (error) {
      showNotice({ tone: 'danger', message: getErrorMessage(error) });
    }
  }

  return (
    <Sheet title="Dev panel" onClose={onClose}>
      <SwitchRow
        icon="cloud-offline-outline"
        title="Go offline"
        subtitle="Calls fail and Firestore disconnects."
        value={!isOnline}
        onChange={connectivity.setIsForcedOffline}
      />
      <MediaStoreSwitches />
      <TestPushRow />
      <View>
        <Text variant="label" color="textMuted">
          Switch account
        </Text>
        {Object.values(DEMO_ACCOUNTS).map(({ email, displayName }) => (
          <ListRow
            key={email}
            title={displayName}
            subtitle={email}
            icon="person-outline"
            onPress={() => switchAccount(email)}
          />
        ))}
      </View>
    </Sheet>
  );
}
