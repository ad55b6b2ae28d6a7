import { buildAccount, buildItem, buildPlan } from '../builders';
import { RENTER } from '../support/households';
import { expect, test } from './support/fixtures';

test.describe('the demo household', () => {
  test.beforeEach(({ app }) => app.launch({ path: '/?demo' }));

  test('spending what is safe in a scenario leaves nothing more to spend there', async ({
    app,
  }) => {
    await app.pressButton('Safe to spend, £597.78, After £203.89 to cover Joint account');
    await expect(app.getRow('In the worst case, £257.58')).toBeVisible();
    await expect(app.getRow('With your overdraft, £1,097.78')).toBeVisible();
    await expect(app.getRow(/^Joint account, Lowest on 24 Jan/)).toBeVisible();

    await app.pressButton('Try spending it in a scenario');

    await expect(app.getButton('Scenario, Spend £597.78')).toBeVisible();
    await expect(app.getRow(/^Safe to spend, £0.00/)).toBeVisible();
  });

  test('a purchase saved on its earliest date appears among the items', async ({ app }) => {
    await app.pressButton('Can I afford it?');
    await app.fillFields({ Amount: '300' });
    await expect(app.getRow(/^No, not yet, It should fit on 25 Feb/)).toBeVisible();
    await expect(app.getByRole('img', /low point is −.?£503.89 on 24 Jan/)).toBeVisible();

    await app.selectOption('25 Feb, Earliest date that fits');
    await expect(app.getRow(/^New low point, £107.02, on 24 Mar/)).toBeVisible();
    await app.fillFields({ 'Name, if you save it': 'Bike' });
    await app.pressButton('Add to my plan');

    await app.openTab('Items');
    await app.selectOption(/^One-off/);
    await expect(app.getRow(/^Bike, .*£300.00, .*25 Feb/)).toBeVisible();
  });

  test('a monthly cost saved from a scenario leaves Baseline unchanged', async ({ app }) => {
    await app.pickOption('Account', 'Personal account');
    await app.pickOption('Scenario', 'New job');
    await app.pressButton(/^Safe to spend, £756.67/);
    await app.pressButton('Can I afford it?');
    await app.selectOption('Every month');
    await app.fillFields({ Amount: '4' });
    await expect(app.getRow(/^Yes, it should fit/)).toBeVisible();

    await app.pressButton('Add to New job');

    await expect(app.getRow(/^Safe to spend, £752.67/)).toBeVisible();
    await app.pickOption('Scenario', 'Baseline');
    await expect(app.getRow(/^Safe to spend, £756.67/)).toBeVisible();
  });

  test('a transfer from the chosen account removes the shortfall, until it is undone', async ({
    app,
  }) => {
    const offer = 'Move £203.89 from Personal account by 21 Jan';
    await app.pressButton(offer);
    await expect(app.getRow('Interest saved by 7 Apr, £0.61')).toBeVisible();
    await app.selectOption(/^Rainy day/);
    await expect(app.getRow('Savings interest given up, £1.60')).toBeVisible();

    await app.pressButton('Add to my plan');
    await expect(app.getRow(/^First day below zero, None/)).toBeVisible();

    await app.pressButton('Undo');
    await expect(app.getButton(offer)).toBeVisible();
  });

  test('the saved monthly amount reaches the target by the chosen date', async ({ app }) => {
    await app.pressButton('Reach it by a date');
    await app.fillFields({ 'Reach it by': '25/03/2027' });
    await expect(
      app.getRow(/^£310.15, more a month, 3 monthly payments from 25 Jan/),
    ).toBeVisible();

    await app.pressButton('Add to my plan');

    await expect(app.getRow(/^Target of £3,900.00, 25 Mar/)).toBeVisible();
  });
});

test('the renter is offered a separate fix for zero and for the limit', async ({ app }) => {
  await app.launch({ plan: RENTER });

  await expect(app.getButton('Move £104.40 from Rainy day by 30 Jan')).toBeVisible();
  await expect(app.getButton('Move £404.40 from Rainy day by 21 Jan')).toBeVisible();
});

test('without another account, spending less each month removes the shortfall', async ({ app }) => {
  await app.launch({
    plan: buildPlan({ accounts: [buildAccount({ balance: '100.00' })], items: [buildItem()] }),
  });

  await app.pressButton('Spend £166.67 less a month');
  await app.pressButton('Save as a scenario');

  await expect(app.getRow(/^Lowest balance, £0.01/)).toBeVisible();
});

test('an invalid amount is explained instead of answered', async ({ app }) => {
  await app.launch({ plan: buildPlan() });
  await app.pressButton('Can I afford it?');

  await app.fillFields({ Amount: '12.345' });

  await expect(app.getText('Use no more than two decimal places')).toBeVisible();
  await expect(app.getButton('Add to my plan')).toBeHidden();
});
