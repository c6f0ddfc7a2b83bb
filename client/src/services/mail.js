import { Linking } from 'react-native';

/** Rejects on a phone that has no mail app. */
export function composeMail(address) {
  return Linking.openURL(`mailto:${address}`);
}
