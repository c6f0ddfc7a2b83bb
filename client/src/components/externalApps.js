import { openInAppBrowser } from '../services/browser';
import { openInMapsApp } from '../services/maps';
import { showNotice } from './Notice';

export function openLinkWithNotice(url) {
  return openInAppBrowser(url).catch(() =>
    showNotice({ message: 'This link couldn’t be opened.', tone: 'danger' }),
  );
}

export function openPlaceWithNotice(place) {
  return openInMapsApp(place).catch(() =>
    showNotice({ message: 'No maps app could open this place.', tone: 'danger' }),
  );
}
