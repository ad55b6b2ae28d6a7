import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that is given `onLayout`, or 0 before its first layout. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen has no width. Keeping the last one saves recreating the canvas on return.
    if (layout.width > 0) setWidth(Math.floor(layout.width));
  }

  return { width, onLayout };
}
