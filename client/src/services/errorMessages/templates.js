export const templateMessages = {
  'template-unavailable': 'This template was deleted, or it isn’t shared with you.',
  'template-changed': 'This template changed just now. Please try again.',
  'template-not-loaded': 'The template hasn’t loaded. Wait for it, or clear it.',
  'template-empty': 'This trip’s shared packing list is empty.',
  'template-limit': ({ maxCount }) => `You can keep up to ${maxCount} templates. Delete one first.`,
};
