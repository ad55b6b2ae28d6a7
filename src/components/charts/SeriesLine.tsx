import { Path, type SkPath } from '@shopify/react-native-skia';

interface SeriesLineProps {
  path: SkPath;
  /** Inherited from the enclosing `Group` if absent. */
  color?: string;
  strokeWidth: number;
  opacity?: number;
}

export function SeriesLine(props: SeriesLineProps) {
  return <Path style="stroke" strokeJoin="round" strokeCap="round" {...props} />;
}
