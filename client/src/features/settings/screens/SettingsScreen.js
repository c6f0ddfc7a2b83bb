import { ListRow } from '../../../components/ListRow';
import { showNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { composeMail } from '../../../services/mail';
import { useSignOut } from '../../accounts/hooks/useSignOut';
import { useSettingsDocument } from '../hooks/useSettingsDocument';

function contactSupport(address) {
  composeMail(address).catch(() => showNotice({ message: `Write to us at ${address}.` }));
}

export function SettingsScreen({ navigation }) {
  const { email, providerIds } = useAccount();
  const { supportEmail } = useServices();
  const signOut = useSignOut();
  // Keeps one listener open across visits to Notifications: the first snapshot of a listener that
  // starts while a write is in flight can predate the write.
  useSettingsDocument();
  const renderLink = (title, icon, routeName) => (
    <ListRow title={title} icon={icon} hasChevron onPress={() => navigation.navigate(routeName)} />
  );
  return (
    <Screen title="Settings" subtitle={email} isScrollable>
      <SettingsGroup title="Your account">
        {renderLink('Notifications', 'notifications-outline', 'NotificationSettings')}
        {providerIds?.includes('password') &&
          renderLink('Change password', 'key-outline', 'ChangePassword')}
        {renderLink('Blocked accounts', 'ban-outline', 'BlockedAccounts')}
        {renderLink('Export my data', 'download-outline', 'ExportAccount')}
      </SettingsGroup>
      <SettingsGroup title="About Roamfold">
        {renderLink('Privacy', 'lock-closed-outline', 'Privacy')}
        {renderLink('Community rules', 'people-outline', 'CommunityRules')}
        {renderLink('Data credits', 'globe-outline', 'DataCredits')}
        {supportEmail ? (
          <ListRow
            title="Contact support"
            subtitle={supportEmail}
            icon="mail-outline"
            onPress={() => contactSupport(supportEmail)}
          />
        ) : null}
      </SettingsGroup>
      <SettingsGroup>
        <ListRow title="Sign out" icon="log-out-outline" onPress={signOut} />
        <ListRow
          title="Delete account"
          icon="trash-outline"
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </Screen>
  );
}
