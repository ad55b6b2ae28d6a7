import expectedFigures from '../fixtures/cases/renter.expected.json';
import { expectBalances } from './support/calendar';
import { test } from './support/fixtures';
import {
  editChange,
  addItem,
  addSavingsAccount,
  launchAndAddAccount,
  saveEditor,
  startItem,
} from './support/items';

const VIEW_NAMES = { current: 'Current account', savings: 'Rainy day', combined: 'All accounts' };

function buildControls(name, amount, firstDate, { repeat = undefined, ...range } = {}) {
  return {
    Name: name,
    Amount: amount,
    'First date': firstDate,
    ...(repeat && { Repeats: { option: repeat } }),
    ...('High' in range && { moreOptions: range }),
  };
}

async function enterAccounts(app) {
  await launchAndAddAccount(app, {
    Balance: '640',
    moreOptions: {
      'Overdraft limit': '300',
      'Overdraft rate': '34.05',
      'Interest is added on day': '5',
    },
  });
  await addSavingsAccount(app, {
    Name: 'Rainy day',
    Balance: '1250',
    moreOptions: { 'Savings target': '2000' },
  });
}

async function enterItems(app) {
  await addItem(app, 'Income', buildControls('Salary', '2150', '31/08/2026'));
  await addItem(app, 'Transfer', buildControls('Monthly saving', '150', '02/02/2027'));
  await startItem(app, 'Expense', buildControls('Rent', '950', '01/09/2026'));
  await editChange(app, 'New amount', { 'New amount': '995', From: '01/09/2027' });
  await saveEditor(app);
  await startItem(app, 'Expense', buildControls('Council tax', '142', '15/04/2026'));
  await editChange(app, 'Pause', { From: '01/02/2027', Until: '31/03/2027' });
  await saveEditor(app);
  for (const controls of [
    buildControls('Gas and electricity', '118.40', '18/10/2026', { Low: '85', High: '170' }),
    buildControls('Water', '96.75', '30/11/2026', { repeat: 'Quarterly' }),
    buildControls('Food shop', '105', '02/01/2027', { repeat: 'Weekly', Low: '90', High: '125' }),
    buildControls('Travel pass', '74.50', '11/01/2027', { repeat: 'Fortnightly' }),
    buildControls('Contents insurance', '131', '29/02/2024', { repeat: 'Yearly' }),
    buildControls('Dentist', '215', '21/01/2027', { repeat: 'Once', High: '320' }),
  ]) {
    await addItem(app, 'Expense', controls);
  }
}

test('the renter household, entered through the screens, has the reference balances', async ({
  app,
}) => {
  test.slow();
  await enterAccounts(app);
  await enterItems(app);
  for (const [viewId, balancesByDay] of Object.entries(expectedFigures.baseline.balances)) {
    await app.pickOption('Account', VIEW_NAMES[viewId]);
    for (const [isoDay, balances] of Object.entries(balancesByDay)) {
      await expectBalances(app, isoDay, balances);
    }
  }
});
