import { useEffect, useState } from 'react';
import { ErrorState, SkeletonList } from './States';

/**
 * Returns a component that renders the result of `loadComponent()`, with a `preload()` method.
 * Unlike `React.lazy`, it can retry a failed download and has no 300 ms minimum fallback time.
 */
export function createLazyComponent(loadComponent, { fallback = <SkeletonList /> } = {}) {
  let loadedComponent = null;

  async function loadResult() {
    try {
      loadedComponent ??= await loadComponent();
      return { Component: loadedComponent };
    } catch (error) {
      console.warn('loadComponent failed', error);
      return { error };
    }
  }

  function LazyComponent(props) {
    const [{ Component, error }, setResult] = useState({ Component: loadedComponent });
    const isLoading = !Component && !error;

    useEffect(() => {
      if (isLoading) loadResult().then(setResult);
    }, [isLoading]);

    if (isLoading) return fallback;
    if (Component) return <Component {...props} />;
    return (
      <ErrorState
        title="This didn’t load"
        message="Check your connection and try again."
        onRetry={() => setResult({})}
      />
    );
  }

  LazyComponent.preload = loadResult;
  return LazyComponent;
}

/** Downloads `lazyComponents` after `delayMs`, so that a browser can open them offline later. */
export function usePreload(lazyComponents, delayMs) {
  useEffect(() => {
    const timer = setTimeout(() => lazyComponents.forEach(({ preload }) => preload()), delayMs);
    return () => clearTimeout(timer);
  }, [lazyComponents, delayMs]);
}
