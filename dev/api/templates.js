import { randomUUID } from 'node:crypto';

/** Saves `content` as a template of `account`, public by default, and resolves to its id. */
export async function saveTemplate(
  account,
  content,
  { templateId = randomUUID(), ...fields } = {},
) {
  await account.call('saveTemplate', { templateId, content, visibility: 'public', ...fields });
  return templateId;
}
