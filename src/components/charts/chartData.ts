import type { Day, DayRange } from '../../domain/day';
import type { Tone } from '../../theme/tokens';

/** One amount of minor units per day, indexed by `day - start`. */
export interface DailyValues {
  start: Day;
  values: ArrayLike<number>;
}

export interface ChartSeries extends DailyValues {
  label: string;
  tone: Tone;
}

/** A shaded area between two thin lines that cover the same days. */
export interface ChartBand {
  label: string;
  lower: ChartSeries;
  upper: ChartSeries;
}

/** A dashed horizontal line. */
export interface ReferenceLine {
  label: string;
  tone: Tone;
  value: number;
}

/** A dot with a label under it. */
export interface ChartMarker {
  label: string;
  tone: Tone;
  day: Day;
  value: number;
}

export interface ChartData {
  /** The days on the horizontal axis. A series may cover more or fewer. */
  range: DayRange;
  /** The first series is drawn on top. */
  series: readonly ChartSeries[];
  band?: ChartBand;
  referenceLines?: readonly ReferenceLine[];
  marker?: ChartMarker;
  /** Below this value the plot is tinted, and the first series and the band are red. */
  dangerThreshold?: number;
}

/** Lists every line that has a value per day: the series, then the edges of the band. */
export function listAllSeries({ series, band }: ChartData): readonly ChartSeries[] {
  return band ? [...series, band.upper, band.lower] : series;
}
