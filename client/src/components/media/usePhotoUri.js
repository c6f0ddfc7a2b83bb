import { useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../store/SessionProvider';

const BASE_RETRY_DELAY_MS = 2000;
const MAX_RETRY_COUNT = 6;

/**
 * Returns `{ uri, error }` of a photo. A failed load is repeated with backoff, on reconnecting, and
 * when `revision` changes.
 */
export function usePhotoUri(mediaKey, variant, revision) {
  const { media } = useSession();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState({});
  const sourceId = `${mediaKey}/${variant}`;

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let retryTimer;
    async function loadUri(retryCount) {
      try {
        const uri = await media.getPhotoUri(mediaKey, { variant, signal });
        if (!signal.aborted) setOutcome({ sourceId, uri });
      } catch (error) {
        if (signal.aborted) return;
        setOutcome({ sourceId, error });
        if (!isOnline || error.reason === 'permission-denied') return;
        if (retryCount === MAX_RETRY_COUNT) return;
        retryTimer = setTimeout(loadUri, BASE_RETRY_DELAY_MS * 2 ** retryCount, retryCount + 1);
      }
    }
    loadUri(0);
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [media, mediaKey, variant, sourceId, isOnline, revision]);

  return outcome.sourceId === sourceId ? outcome : {};
}
