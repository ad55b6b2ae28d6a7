import fc from 'fast-check';
import { thinSeries } from './thinning';

const valuesArbitrary = fc.array(fc.integer(), { minLength: 1, maxLength: 2000, size: 'max' });
const bucketCountArbitrary = fc.integer({ min: 1, max: 400 });

function thinValues(values, bucketCount) {
  return thinSeries({ start: 0, values }, { first: 0, last: values.length - 1 }, bucketCount);
}

function assertForAllSeries(checkPoints) {
  fc.assert(
    fc.property(valuesArbitrary, bucketCountArbitrary, (values, bucketCount) =>
      checkPoints(thinValues(values, bucketCount), values, bucketCount),
    ),
  );
}

test('keeps every point when each has a bucket of its own', () => {
  expect(thinValues([5, 5, 7], 300).map(({ value }) => value)).toEqual([5, 5, 7]);
});

test("keeps both ends and each bucket's minimum and maximum", () => {
  const points = thinValues([4, 9, 5, 1, 3, 6, 2, 7, 8, 5], 2);
  expect(points.map(({ value }) => value)).toEqual([4, 9, 1, 2, 8, 5]);
});

test('keeps a one-day dip in five years', () => {
  const values = new Float64Array(1827).fill(1000_00);
  values[911] = -1;
  expect(thinValues(values, 300)).toContainEqual({ day: 911, value: -1 });
});

test('leaves out the days outside the range', () => {
  expect(thinSeries({ start: 10, values: [1, 2, 3, 4] }, { first: 11, last: 12 }, 300)).toEqual([
    { day: 11, value: 2 },
    { day: 12, value: 3 },
  ]);
});

test('returns no points for a series that starts after the range', () => {
  expect(thinSeries({ start: 10, values: [1, 2] }, { first: 0, last: 9 }, 300)).toEqual([]);
});

test('preserves the minimum and maximum of any series', () => {
  const getExtremes = (values) => [Math.min(...values), Math.max(...values)];
  assertForAllSeries((points, values) => {
    expect(getExtremes(points.map(({ value }) => value))).toEqual(getExtremes(values));
  });
});

test('returns days in strictly ascending order', () => {
  assertForAllSeries((points) =>
    points.slice(1).every(({ day }, index) => day > points[index].day),
  );
});

test('returns at most two points per bucket, besides the ends', () => {
  assertForAllSeries((points, _, bucketCount) => points.length <= 2 * bucketCount + 2);
});
