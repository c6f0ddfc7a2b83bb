import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../../styles/tokens';

const MAX_SCALE = 5;
const STEP_SCALE = 2.5;
/** A swipe turns the page when it would cover this part of the width, momentum included. */
const SWIPE_WIDTH_FRACTION = 0.25;
const MOMENTUM_SECONDS = 0.15;

const animateTo = (value) => withTiming(value, { duration: durationsMs.normal });

/** Swiping between pages of `width` by `height`, and zooming and panning the one at `index`. */
export function useViewerGestures({ width, height, index, pageCount, onIndexChange }) {
  const [isZoomed, setIsZoomed] = useState(false);
  const stripX = useSharedValue(-index * width);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => stripX.set(animateTo(-index * width)), [stripX, index, width]);

  /** Keeps the point under `focus` still, as far as the photo's edges allow. */
  function setZoom(nextScale, focus, applyValue = (value) => value) {
    for (const [offset, length, position] of [
      [x, width, focus?.x],
      [y, height, focus?.y],
    ]) {
      const anchor = (position ?? length / 2) - length / 2;
      const maxOffset = ((nextScale - 1) * length) / 2;
      const nextOffset = anchor - ((anchor - offset.get()) * nextScale) / scale.get();
      offset.set(applyValue(clamp(nextOffset, -maxOffset, maxOffset)));
    }
    scale.set(applyValue(nextScale));
    setIsZoomed(nextScale > 1);
  }

  const toggleZoom = (focus) => setZoom(isZoomed ? 1 : STEP_SCALE, focus, animateTo);

  function turnPage(step) {
    const nextIndex = clamp(index + step, 0, pageCount - 1);
    setZoom(1);
    stripX.set(animateTo(-nextIndex * width));
    onIndexChange(nextIndex);
  }

  function handlePanChange({ changeX, changeY, numberOfPointers }) {
    if (isZoomed) {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
      setZoom(scale.get());
    } else if (numberOfPointers === 1) {
      stripX.set(stripX.get() + changeX);
    }
  }

  function handlePanEnd({ velocityX }) {
    const distance = stripX.get() + index * width + velocityX * MOMENTUM_SECONDS;
    if (isZoomed) stripX.set(animateTo(-index * width));
    else turnPage(Math.abs(distance) > width * SWIPE_WIDTH_FRACTION ? -Math.sign(distance) : 0);
  }

  function handlePinchChange({ scaleChange, focalX, focalY }) {
    setZoom(clamp(scale.get() * scaleChange, 1, MAX_SCALE), { x: focalX, y: focalY });
  }

  return {
    isZoomed,
    toggleZoom,
    turnPage,
    gesture: Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange(handlePanChange)
        .onEnd(handlePanEnd),
      Gesture.Pinch().runOnJS(true).onChange(handlePinchChange),
      Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(24).onStart(toggleZoom),
    ),
    stripStyle: useAnimatedStyle(() => ({ transform: [{ translateX: stripX.get() }] })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
  };
}
