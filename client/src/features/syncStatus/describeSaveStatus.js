import { formatCount } from '@roamfold/domain/text';

const HELD_APPEARANCE = { icon: 'cloud-offline-outline', color: 'accentText' };
const SENDING_APPEARANCE = { icon: 'cloud-upload-outline', color: 'textMuted' };

/** Returns `{ icon, color, text }`. "Saved" means that no edit and no photo waits on the device. */
export function describeSaveStatus(
  { pendingCount, rejectedEntries },
  { isOnline, isFailing, uploadCount, hasUploadError },
) {
  const rejectedCount = rejectedEntries.length;
  if (pendingCount > 0 && (!isOnline || isFailing)) {
    const text = `${isOnline ? 'Retrying' : 'Offline'} · ${pendingCount} to send`;
    return { ...HELD_APPEARANCE, text };
  }
  if (pendingCount > 0) return { ...SENDING_APPEARANCE, text: 'Saving…' };
  if (rejectedCount > 0) {
    return { icon: 'alert-circle', color: 'danger', text: `${rejectedCount} not saved` };
  }
  if (uploadCount > 0) {
    const photosText = formatCount(uploadCount, 'photo');
    return isOnline && !hasUploadError
      ? { ...SENDING_APPEARANCE, text: `Sending ${photosText}…` }
      : { ...HELD_APPEARANCE, text: `${photosText} to send` };
  }
  return isOnline
    ? { icon: 'cloud-done-outline', color: 'textMuted', text: 'Saved' }
    : { ...HELD_APPEARANCE, text: 'Offline' };
}
