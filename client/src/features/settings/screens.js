export { ChangePasswordScreen } from './ChangePasswordScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { NotificationSettingsScreen } from './NotificationSettingsScreen';
export { SettingsScreen } from './SettingsScreen';
export { CommunityRulesScreen, DataCreditsScreen, PrivacyScreen } from './textScreens';
