import { copyText } from '../services/clipboard';
import { shareText } from '../services/share';
import { showNotice } from './Notice';

/** `subject` names the text in the notice, as in "Code". */
export async function copyWithNotice(text, subject) {
  if (await copyText(text)) showNotice({ message: `${subject} copied`, tone: 'success' });
  else showNotice({ message: 'Couldn’t copy. Select the text to copy it.', tone: 'danger' });
}

export async function shareWithNotice(text, subject) {
  const outcome = await shareText(text).catch(() => 'failed');
  if (outcome === 'copied') showNotice({ message: `${subject} copied`, tone: 'success' });
  if (outcome === 'failed') showNotice({ message: 'Couldn’t share that.', tone: 'danger' });
}
