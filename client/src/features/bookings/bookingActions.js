import { showNotice } from '../../components/Notice';
import { openInAppBrowser } from '../../services/browser';
import { openInMapsApp } from '../../services/maps';

function showFailure(message) {
  showNotice({ message, tone: 'danger' });
}

export function openBookingLink(url) {
  return openInAppBrowser(url).catch(() => showFailure('This link couldn’t be opened.'));
}

export function openBookingPlace(place) {
  return openInMapsApp(place).catch(() => showFailure('No maps app could open this place.'));
}
