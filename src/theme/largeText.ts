import { createContext, useContext } from 'react';
import type { ScaledSize } from 'react-native';

/** The width, in points at the default text size, that two columns of text need. */
const TWO_COLUMN_WIDTH = 290;

export function isTextLarge({ width, fontScale }: Pick<ScaledSize, 'width' | 'fontScale'>) {
  return width / fontScale < TWO_COLUMN_WIDTH;
}

export const LargeTextContext = createContext(false);

/** Tells whether text is so large for this phone that side-by-side content must stack. */
export function useIsTextLarge(): boolean {
  return useContext(LargeTextContext);
}
