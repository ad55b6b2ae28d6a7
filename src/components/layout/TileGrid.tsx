import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../../theme/largeText';

/** Lays out tiles or short fields in two equal columns, or in one when text is large. */
export function TileGrid({ children }: { children: ReactNode }) {
  const cellClass = useIsTextLarge() ? 'w-full' : 'w-2/5 grow';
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
