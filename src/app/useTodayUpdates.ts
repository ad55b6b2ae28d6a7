import { useEffect } from 'react';
import { AppState } from 'react-native';
import { readToday, type Clock } from '../services/clock';
import { todayChanged } from '../state/slices/todaySlice';
import type { AppStore } from '../state/store';

const MINUTE_MS = 60_000;

/** Rereads the day on foreground and on each minute, which covers midnight in any time zone. */
export function useTodayUpdates(store: AppStore, clock: Clock): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshToday() {
      const today = readToday(clock);
      if (today !== store.getState().today) store.dispatch(todayChanged(today));
      clearTimeout(timer);
      timer = setTimeout(refreshToday, MINUTE_MS - (clock.getTime() % MINUTE_MS));
    }
    refreshToday();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      subscription.remove();
      clearTimeout(timer);
    };
  }, [store, clock]);
}
