import fc from 'fast-check';
import { TODAY } from '../../../test/builders';
import { getHorizonEnd } from '../../domain/horizon';
import { createDayFormat } from '../../i18n/dayFormat';
import { listDayTicks } from './dayTicks';

const format = createDayFormat('en-GB', 2027);
const measureLabel = (label) => label.length * 7;

function listTicks(first, last, width = 280) {
  return listDayTicks({ range: { first, last }, width, format, measureLabel });
}

test.each([
  ['1W', ['7 Jan', '9 Jan', '11 Jan', '13 Jan']],
  ['1M', ['7 Jan', '14 Jan', '21 Jan', '28 Jan', '4 Feb']],
  ['3M', ['Feb', 'Mar', 'Apr']],
  ['6M', ['Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul']],
  ['2Y', ['May', 'Sept', '2028', 'May', 'Sept', '2029']],
  ['5Y', ['2028', '2029', '2030', '2031', '2032']],
])('labels the %s horizon with %j', (horizon, expectedLabels) => {
  const ticks = listTicks(TODAY, getHorizonEnd(TODAY, horizon));
  expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});

test('labels fifty years by decade', () => {
  const labels = listTicks(TODAY, TODAY + 50 * 365).map(({ label }) => label);
  expect(labels).toEqual(['2030', '2040', '2050', '2060', '2070']);
});

test('labels a range of one day with that day', () => {
  expect(listTicks(TODAY, TODAY)).toEqual([{ day: TODAY, label: '7 Jan' }]);
});

test('labels any range at any width without overlap', () => {
  const spanArbitrary = fc.integer({ min: 1, max: 2000 });
  const widthArbitrary = fc.integer({ min: 150, max: 400 });
  fc.assert(
    fc.property(fc.nat(365), spanArbitrary, widthArbitrary, (offset, span, width) => {
      const edges = listTicks(TODAY + offset, TODAY + offset + span, width).flatMap(
        ({ day, label }) =>
          [-0.5, 0.5].map((side) => (day / span) * width + side * measureLabel(label)),
      );
      expect(edges).not.toEqual([]);
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
    }),
  );
});
