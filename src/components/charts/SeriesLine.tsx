import { Path } from '@shopify/react-native-skia';

interface SeriesLineProps {
  /** An SVG path. */
  path: string;
  /** Inherited from the enclosing `Group` if absent. */
  color?: string;
  strokeWidth: number;
  opacity?: number;
}

export function SeriesLine(props: SeriesLineProps) {
  return <Path style="stroke" strokeJoin="round" strokeCap="round" {...props} />;
}
