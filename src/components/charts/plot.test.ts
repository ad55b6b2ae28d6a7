import { buildAreaPath, buildLinePath, getCenteredLeft, getDayAtX } from './plot';

const plot = {
  range: { first: 100, last: 110 },
  extent: { min: -50, max: 150 },
  left: 30,
  right: 230,
  top: 0,
  bottom: 100,
};

test.each([
  [-20, 100],
  [39, 100],
  [41, 101],
  [230, 110],
  [400, 110],
])('a touch at x = %d selects day %d', (x, expectedDay) => {
  expect(getDayAtX(plot, x)).toBe(expectedDay);
});

test('a line joins its points with straight segments', () => {
  const points = [
    { day: 100, value: 150 },
    { day: 105, value: 0 },
  ];
  expect(buildLinePath(plot, points)).toBe('M30 0L30 0L130 75');
});

test('an area follows the upper line and returns along the lower one', () => {
  const listPoints = (value) => [100, 110].map((day) => ({ day, value }));
  expect(buildAreaPath(plot, listPoints(150), listPoints(-50))).toBe(
    'M30 0L30 0L230 0L230 100L30 100Z',
  );
});

test.each([
  [10, 0],
  [150, 100],
  [290, 200],
])('a 100-point box centred on x = %d in 300 points starts at %d', (x, expectedLeft) => {
  expect(getCenteredLeft(x, 100, 300)).toBe(expectedLeft);
});
