import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type PanGestureActiveEvent,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Day } from '../../domain/day';
import { getDayAtX, type Plot, type Position } from './plot';

const DRAG_THRESHOLD = 8;
const LONG_PRESS_MS = 350;

interface ScrubCallbacks {
  /** Called on the JavaScript thread each time that the day under the finger changes. */
  onScrubDay(day: Day): void;
  onTap(position: Position): void;
}

/**
 * Scrubs after a horizontal drag or a long press, and leaves a vertical drag to the scroll view.
 * `scrubbedDay` is null while no finger is scrubbing.
 */
export function useScrubGesture(plot: Plot, { onScrubDay, onTap }: ScrubCallbacks) {
  const scrubbedDay = useSharedValue<Day | null>(null);
  const chartWindowY = useSharedValue(0);

  const updateScrub = ({ x, y, absoluteY }: PanGestureActiveEvent) => {
    'worklet';
    const day = getDayAtX(plot, x);
    if (day === scrubbedDay.get()) return;
    scrubbedDay.set(day);
    chartWindowY.set(absoluteY - y);
    scheduleOnRN(onScrubDay, day);
  };
  const endScrub = () => {
    'worklet';
    scrubbedDay.set(null);
  };
  const reportTap = ({ x, y }: Position) => {
    'worklet';
    scheduleOnRN(onTap, { x, y });
  };

  const drag = usePanGesture({
    onActivate: updateScrub,
    onUpdate: updateScrub,
    onDeactivate: endScrub,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
  });
  const longPress = usePanGesture({
    onActivate: updateScrub,
    onUpdate: updateScrub,
    onDeactivate: endScrub,
    activateAfterLongPress: LONG_PRESS_MS,
  });
  const tap = useTapGesture({ maxDistance: DRAG_THRESHOLD, onActivate: reportTap });
  return { gesture: useCompetingGestures(drag, longPress, tap), scrubbedDay, chartWindowY };
}
