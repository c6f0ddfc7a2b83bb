import { useState } from 'react';
import { createResourceHook } from '../../hooks/createResourceHook';
import { loadOutlines } from '../../services/outlines';

const MAX_COARSE_SCALE = 700;
const MAX_MEDIUM_SCALE = 14_000;
const NO_RINGS = [];

const useOutlineResource = createResourceHook(loadOutlines);

export function getOutlineResolution({ scale }) {
  if (scale <= MAX_COARSE_SCALE) return 'coarse';
  return scale <= MAX_MEDIUM_SCALE ? 'medium' : 'fine';
}

/** Returns the outline rings at `resolution`; until they load, the rings that it returned last. */
export function useOutlines(resolution) {
  const { value: rings } = useOutlineResource(resolution);
  const [previousRings, setPreviousRings] = useState(rings ?? NO_RINGS);
  if (rings && rings !== previousRings) setPreviousRings(rings);
  return rings ?? previousRings;
}
