import { getCenteredLeft, getDayAtX, getPosition, getTappedDay } from './plot';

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

test('a point is placed by its day and its value', () => {
  expect(getPosition(plot, { day: 105, value: 0 })).toEqual({ x: 130, y: 75 });
});

test("a tap beside the marker selects the marker's day", () => {
  expect(getTappedDay(plot, { x: 148, y: 80 }, { day: 105, value: 0 })).toBe(105);
});

test('a tap well above the marker selects the day under it', () => {
  expect(getTappedDay(plot, { x: 148, y: 20 }, { day: 105, value: 0 })).toBe(106);
});

test.each([
  [10, 0],
  [150, 100],
  [290, 200],
])('a 100-point box centred on x = %d in 300 points starts at %d', (x, expectedLeft) => {
  expect(getCenteredLeft(x, 100, 300)).toBe(expectedLeft);
});
