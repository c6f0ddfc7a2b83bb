const STORAGE_KEY = 'pendingInviteUrl';

const logStorageError = (error) => console.warn(`storage of ${STORAGE_KEY} failed`, error);

/**
 * Lets an invite link survive a restart during sign-up. Stores `url` if it is one, and resolves to
 * the link to open: the latest invite link, or else `url`.
 */
export async function reconcileInviteUrl(storage, url) {
  if (!url?.includes('/join/'))
    return (await storage.getItem(STORAGE_KEY).catch(logStorageError)) ?? url;
  await storage.setItem(STORAGE_KEY, url).catch(logStorageError);
  return url;
}

export function clearInviteUrl(storage) {
  return storage.removeItem(STORAGE_KEY).catch(logStorageError);
}
