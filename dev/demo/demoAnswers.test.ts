import { assessPurchase } from '../../src/engine/answers/affordability';
import { findSafeToSpend } from '../../src/engine/answers/safeToSpend';
import { findShortfallFix } from '../../src/engine/answers/shortfallFix';
import { suggestSavingGoal } from '../../src/engine/answers/suggestSavingGoal';
import { findTargetSaving } from '../../src/engine/answers/targetSaving';
import { projectPlan } from '../../src/engine/projectPlan';
import { selectView } from '../../src/engine/views/view';
import { TODAY } from '../../test/builders';
import { buildDemoPlan } from './demoPlan';

// A step of 13 days visits every weekday, and most days of the month, within 14 months.
const PROJECTIONS = Array.from({ length: 33 }, (_, index) => TODAY + index * 13).map((today) =>
  projectPlan(buildDemoPlan(today), today),
);

test('some money is safe to spend on any day', () => {
  PROJECTIONS.forEach((projection) => {
    expect(findSafeToSpend(selectView(projection), '3M', 'expected').amount).toBeGreaterThan(0);
  });
});

test('a transfer fixes a shortfall on any day', () => {
  PROJECTIONS.forEach((projection) => {
    expect(findShortfallFix(projection, 'current', 'belowZero', '3M').kind).toBe('transfer');
  });
});

test('a purchase of 300.00 fits after a delay on any day', () => {
  const purchase = { accountId: 'current', amount: 300_00, frequency: 'once' };
  PROJECTIONS.forEach((projection) => {
    expect(assessPurchase(projection, purchase, '3M').expected.item.start).toBeGreaterThan(
      projection.today,
    );
  });
});

test('the savings target needs more each month on any day', () => {
  PROJECTIONS.forEach((projection) => {
    const goal = suggestSavingGoal(projection, 'savings');

    expect(findTargetSaving(projection, goal).status).toBe('needsSaving');
  });
});
