import { buildDonutArcs } from './donutArcs';

const buildArcs = (values) => buildDonutArcs(values.map((value) => ({ value, color: 'red' })));

it('closes the ring for a single slice', () => {
  expect(buildArcs([500])).toMatchObject([{ start: 0, end: 1 }]);
});

it('sizes arcs by value, with a gap at each boundary', () => {
  expect(buildArcs([300, 100])).toMatchObject([
    { start: expect.closeTo(0.0025, 6), end: expect.closeTo(0.7475, 6) },
    { start: expect.closeTo(0.7525, 6), end: expect.closeTo(0.9975, 6) },
  ]);
});

it('gives a slice narrower than the gap a positive length', () => {
  const [, arc] = buildArcs([999, 1]);
  expect(arc.end - arc.start).toBeCloseTo(0.0005, 6);
});

it('omits a slice that is too narrow to draw', () => {
  expect(buildArcs([999_999_999_999, 1])).toHaveLength(1);
});
