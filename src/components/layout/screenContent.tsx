import { createContext, useContext, useMemo, type ReactNode, type Ref } from 'react';
import { FlatList, ScrollView, type FlatListProps } from 'react-native';

const PAGE_GUTTER = 16;

/** The height at the bottom of the screen that content must be able to scroll clear of. */
export const BottomClearanceContext = createContext(0);

function useContentStyle(gap: number) {
  const clearance = useContext(BottomClearanceContext);
  return useMemo(
    () => ({ gap, padding: PAGE_GUTTER, paddingTop: 12, paddingBottom: PAGE_GUTTER + clearance }),
    [gap, clearance],
  );
}

/** The scrolling body of a screen, with the page gutter and a 12-point gap between children. */
export function ScreenScroll({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle(12)}
    >
      {children}
    </ScrollView>
  );
}

/** The virtualised body of a screen, with the page gutter and an 8-point gap between rows. */
export function ScreenList<Row>(props: FlatListProps<Row> & { ref?: Ref<FlatList<Row>> }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={7}
      windowSize={5}
      // Android would detach a row that the keyboard covers, and so dismiss that row's sheet.
      removeClippedSubviews={false}
      contentContainerStyle={useContentStyle(8)}
      {...props}
    />
  );
}
