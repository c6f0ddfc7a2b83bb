import { useMemo, useState } from 'react';

export const HANDLE_HEIGHT = 24;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/**
 * Returns BottomSheet's size props, and the handlers that measure its parts. The library's dynamic
 * sizing measures only the scroll view, so with a footer the sum becomes the snap point.
 */
export function useSheetSize({ topInset, isFullHeight, hasFooter }) {
  const [containerHeight, setContainerHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  // After a window resize the library ignores a move to position 0, so the sheet stops 1 short.
  const maxHeight = containerHeight > 0 ? containerHeight - topInset - 1 : undefined;
  const snapPoints = useMemo(() => {
    if (isFullHeight) return FULL_HEIGHT_SNAP_POINTS;
    if (!hasFooter || !maxHeight || contentHeight === 0 || footerHeight === 0) return undefined;
    return [Math.min(HANDLE_HEIGHT + contentHeight + footerHeight, maxHeight)];
  }, [isFullHeight, hasFooter, maxHeight, contentHeight, footerHeight]);
  return {
    sizeProps: {
      topInset,
      snapPoints,
      enableDynamicSizing: !snapPoints,
      maxDynamicContentSize: maxHeight,
    },
    onContainerLayout: ({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(Math.ceil(height)),
    onFooterLayout: ({ nativeEvent }) => setFooterHeight(Math.ceil(nativeEvent.layout.height)),
  };
}
