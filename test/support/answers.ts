import fc from 'fast-check';
import { saveProposedItems } from '../../src/domain/edits/saveProposedItems';
import { HORIZONS } from '../../src/domain/horizon';
import { validateEdit } from '../../src/domain/validation/validateEdit';
import { projectPlan } from '../../src/engine/projectPlan';
import { selectView } from '../../src/engine/views/view';
import { planArbitrary } from '../arbitraries/plans';
import { buildAccount, buildItem, TODAY } from '../builders';

const PLAN_COUNT = 40;
const MAX_SAMPLE_COUNT = 20;

/** Adds pay that cancels each account's drift, so that its line dips and recovers. */
function addBalancingIncome(plan) {
  const items = projectPlan(plan, TODAY).accounts.flatMap(({ account, expected }) => {
    const amount = Math.ceil((expected[0] - expected[730]) / 22);
    const fields = { id: `pay-${account.id}`, accountId: account.id, direction: 'in' };
    return amount > 0 ? [buildItem({ ...fields, expected: amount })] : [];
  });
  return { ...plan, items: [...plan.items, ...items] };
}

/** Lowers the balances so that many dips are shortfalls, and adds an account that can cover some. */
function moveBalancesToReserve(plan) {
  const accounts = plan.accounts.map((account) => ({
    ...account,
    balance: account.balance % 3000_00,
  }));
  const reserve = buildAccount({
    id: 'reserve',
    balance: plan.accounts[0].balance,
    creditApr: '3.5',
  });
  return { ...plan, accounts: [...accounts, reserve] };
}

const QUESTION = fc
  .tuple(
    planArbitrary.map(moveBalancesToReserve).map(addBalancingIncome),
    fc.constantFrom(...HORIZONS),
    fc.nat(2),
  )
  .map(([plan, horizon, scenarioIndex]) => ({
    projection: projectPlan(plan, TODAY, plan.scenarios[scenarioIndex]?.id),
    horizon,
  }));

const QUESTIONS = fc.sample(fc.noBias(QUESTION), PLAN_COUNT);

/**
 * Lists the answers of `findAnswer` for every account of the seeded plans, each with its question.
 * Tests select from the list with `selectSamples`, which keeps them from passing vacuously.
 */
export function sampleAnswers(findAnswer) {
  return QUESTIONS.flatMap((question) =>
    question.projection.accounts.map((series) => ({
      ...question,
      series,
      account: series.account,
    })),
  )
    .map((question) => ({ ...question, answer: findAnswer(question) }))
    .filter(({ answer }) => answer !== undefined);
}

export function selectSamples(samples, minimumCount, isSelected = () => true) {
  const selected = samples.filter(isSelected);
  expect(selected.length).toBeGreaterThanOrEqual(minimumCount);
  return selected.slice(0, MAX_SAMPLE_COUNT);
}

/** Saves `items` as the app does, under the scenario of `projection`, and projects the result. */
export function applyItems({ plan, today, scenarioId }, items) {
  let idCount = 0;
  const savedItems = items.filter((item) => item.expected !== 0);
  const fields = { name: 'Answer', scenarioId };
  const editedPlan = saveProposedItems(savedItems, fields, () => `answer-${idCount++}`)(plan);
  expect(validateEdit(plan, editedPlan)).toEqual([]);
  return projectPlan(editedPlan, today, scenarioId);
}

export function getMinimum(projection, accountId, { first, last }, lineName = 'expected') {
  const view = selectView(projection, accountId);
  return Math.min(
    ...view[lineName].subarray(Math.max(0, first - view.start), Math.max(0, last - view.start + 1)),
  );
}

export function addToAmount(item, minorUnits) {
  return { ...item, expected: item.expected + minorUnits };
}
