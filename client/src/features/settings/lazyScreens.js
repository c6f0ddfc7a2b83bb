export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { CommunityRulesScreen, DataCreditsScreen, PrivacyScreen } from './screens/textScreens';
