export const socialMessages = {
  'post-unavailable': 'This post was deleted, or it isn’t shared with you.',
  'comment-unavailable': 'That comment is no longer available.',
  'person-unavailable': 'This account isn’t available.',
  'own-account': 'You can’t do that to your own account.',
  'follow-limit': ({ maxCount }) =>
    `An account can follow up to ${maxCount.toLocaleString('en-US')} people.`,
  'follow-request-gone': 'This request was withdrawn.',
  'preview-outdated': 'The trip changed just now. Check the preview and post again.',
  'entry-not-publishable': 'A chosen journal entry can no longer be published.',
  'post-photo-pending': 'A photo hasn’t finished uploading. Try again soon, or leave it out.',
  'post-photo-limit': ({ maxCount }) =>
    `A post can have up to ${maxCount} photos. Choose fewer highlights.`,
};
