import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { buildDonutArcs, type DonutSlice } from './donutArcs';

const SIZE = 200;
const RING_WIDTH = 26;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const SIZE_STYLE = { width: SIZE, height: SIZE };

/** A circle that runs clockwise from the top, as two half arcs. */
const RING_PATH = [
  `M ${SIZE / 2} ${RING_WIDTH / 2}`,
  `a ${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}`,
  `a ${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS} Z`,
].join(' ');

interface DonutChartProps {
  slices: readonly DonutSlice[];
  /** The spoken summary, which must include what `children` shows. */
  summary: string;
  /** Shown in the middle of the ring. */
  children: ReactNode;
}

function renderPlainRing() {
  return <View className="flex-1 rounded-full border-inset" style={{ borderWidth: RING_WIDTH }} />;
}

export function DonutChart({ slices, summary, children }: DonutChartProps) {
  return (
    <View accessible role="img" aria-label={summary} style={SIZE_STYLE}>
      <ErrorBoundary renderFallback={renderPlainRing}>
        <Canvas style={SIZE_STYLE}>
          {buildDonutArcs(slices).map((arc, index) => (
            <Path key={index} path={RING_PATH} style="stroke" strokeWidth={RING_WIDTH} {...arc} />
          ))}
        </Canvas>
      </ErrorBoundary>
      <View className="absolute inset-8 items-center justify-center">{children}</View>
    </View>
  );
}
