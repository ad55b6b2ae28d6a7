import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useAppSelector } from '../../../state/hooks';

/**
 * Returns a ref for a scroll view that returns to its top when other scenarios come into view. It
 * waits for focus, since they can be chosen on another screen.
 */
export function useScenarioScrollReset() {
  const scrollRef = useRef<ScrollView>(null);
  const selectionKey = useAppSelector(({ view }) =>
    JSON.stringify([view.scenarioId, view.isComparing, view.comparedScenarioId]),
  );
  const shownKey = useRef(selectionKey);
  useFocusEffect(
    useCallback(() => {
      if (selectionKey !== shownKey.current) scrollRef.current?.scrollTo({ y: 0 });
      shownKey.current = selectionKey;
    }, [selectionKey]),
  );
  return scrollRef;
}
