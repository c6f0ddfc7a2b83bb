import { listenWithRetry } from '../../sync/listenWithRetry';
import { systemClock } from '../../sync/scope';

const STORAGE_KEY = 'roamfold/v1/account';

/**
 * Follows the signed-in user and their profile. `status` is `restoring`, `signedOut`,
 * `loadingProfile`, `needsProfile`, `ready` or `deleted`.
 *
 * Firebase Auth reports a restored user only after a request that can hang on a weak connection,
 * so the last ready account is kept on the device and used until Auth answers.
 */
export function createAccountStore({ auth, database, storage }) {
  let account = { status: 'restoring' };

  function subscribeToAccount(onChange) {
    let stopProfileListener;

    function setAccount(nextAccount) {
      account = nextAccount;
      onChange();
    }

    function saveAccount(nextAccount) {
      setAccount(nextAccount);
      const write =
        nextAccount.status === 'ready'
          ? storage.setItem(STORAGE_KEY, JSON.stringify(nextAccount))
          : storage.removeItem(STORAGE_KEY);
      write.catch((error) => console.warn(`writing ${STORAGE_KEY} failed`, error));
    }

    async function restoreAccount() {
      const storedAccount = JSON.parse(await storage.getItem(STORAGE_KEY));
      if (!storedAccount) return;
      const isAwaitingProfile =
        account.status === 'loadingProfile' && account.userId === storedAccount.userId;
      if (account.status === 'restoring' || isAwaitingProfile) setAccount(storedAccount);
    }

    function handleUserChange(user) {
      stopProfileListener?.();
      if (!user) {
        saveAccount({ status: 'signedOut' });
        return;
      }
      if (user.userId !== account.userId) setAccount({ ...user, status: 'loadingProfile' });
      const startListener = (observer) =>
        database.listenToDocument(`users/${user.userId}`, observer);
      stopProfileListener = listenWithRetry(systemClock, startListener, {
        onData(profile) {
          if (profile?.isDeleted) setAccount({ ...user, status: 'deleted' });
          else saveAccount({ ...user, profile, status: profile ? 'ready' : 'needsProfile' });
        },
      });
    }

    restoreAccount().catch((error) => console.warn(`reading ${STORAGE_KEY} failed`, error));
    const stopAuthListener = auth.subscribe(handleUserChange);
    return () => {
      stopAuthListener();
      stopProfileListener?.();
    };
  }

  return { subscribe: subscribeToAccount, getAccount: () => account };
}
