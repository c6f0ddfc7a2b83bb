import { AppState } from 'react-native';

const getIsForeground = () => AppState.currentState !== 'background';

export const appState = {
  getIsForeground,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status !== 'background'),
    );
    return () => subscription.remove();
  },
};
