import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { createMapsUrl } from './mapsUrl';

/** Opens `{ name, lat?, lng? }` in the device's maps app, or on OpenStreetMap in a browser. */
export function openInMapsApp(place) {
  return Linking.openURL(createMapsUrl(Platform.OS, place));
}

/** Google Maps crashes an Android app that was built without an API key. */
export function getHasNativeMap() {
  return Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);
}
