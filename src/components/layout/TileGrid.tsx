import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const SINGLE_COLUMN_FONT_SCALE = 1.4;

/** Lays out tiles or short fields in two equal columns, or in one when text is large. */
export function TileGrid({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const cellClass = fontScale < SINGLE_COLUMN_FONT_SCALE ? 'w-2/5 grow' : 'w-full';
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className={cellClass}>
            {child}
          </View>
        ))}
    </View>
  );
}
