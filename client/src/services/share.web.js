import { Share } from 'react-native';
import { copyText } from './clipboard';

/** Most desktop browsers have no share sheet; there `message` goes to the clipboard. */
export async function shareText(message) {
  try {
    await Share.share({ message });
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') return 'dismissed';
    if (await copyText(message)) return 'copied';
    throw error;
  }
}
