import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { IconButton } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { OwnProfile } from '../components/ProfileView';

export function ProfileScreen({ navigation }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <Screen
      header="hero"
      title="Profile"
      actions={
        <IconButton
          variant="header"
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <OwnProfile listRef={listRef} />
    </Screen>
  );
}
