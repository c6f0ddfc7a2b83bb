import { Screen } from '../../../components/Screen';
import { PeopleList } from '../../follows/components/PeopleList';
import { UnblockButton } from '../components/UnblockButton';

export function BlockedAccountsScreen() {
  return (
    <Screen title="Blocked accounts">
      <PeopleList
        input={{ list: 'blocked' }}
        actionComponent={UnblockButton}
        emptyState={{
          icon: 'shield-checkmark-outline',
          title: 'Nobody is blocked',
          message: 'You can block someone from the menu of their profile, post or comment.',
        }}
      />
    </Screen>
  );
}
