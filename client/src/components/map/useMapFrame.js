import { useState } from 'react';
import { createResourceHook } from '../../hooks/createResourceHook';

const useRendererResource = createResourceHook(() => import('./renderers'));

/** Loads the drawing code and measures the view. `renderers` is null until both are done. */
export function useMapFrame() {
  const { value: renderers, error, retry } = useRendererResource('renderers');
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    const width = Math.ceil(layout.width);
    const height = Math.ceil(layout.height);
    // On the web, a screen under another one measures zero.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size?.height) setSize({ width, height });
  }

  return { renderers: size && renderers, size, handleLayout, error, retry };
}
