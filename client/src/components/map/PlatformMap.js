import { useIsOnline } from '../../hooks/useIsOnline';
import { getHasNativeMap } from '../../services/maps';
import { NativeMap } from './NativeMap';
import { OutlineMap } from './OutlineMap';

/** A map of countries uses the outlines, because a phone's street map cannot show the world. */
export function PlatformMap(mapProps) {
  const isOnline = useIsOnline();
  const isNative = isOnline && getHasNativeMap() && mapProps.highlightedCountryCodes.length === 0;
  return isNative ? <NativeMap {...mapProps} /> : <OutlineMap {...mapProps} />;
}
