import { importCsv, readFixture } from './csv';

function readHousehold(name) {
  return importCsv(readFixture(`cases/${name}.csv`));
}

/** A renter whose account is overdrawn before payday. */
export const RENTER = readHousehold('renter');

/** A family with budgets, three debts and two scenarios. */
export const FAMILY = readHousehold('family');

/** The plans of fixtures/cases, each with the reference figures for `today` and its scenarios. */
export const HOUSEHOLDS = ['renter', 'family', 'freelancer'].map((name) => ({
  name,
  plan: readHousehold(name),
  expected: JSON.parse(readFixture(`cases/${name}.expected.json`)),
}));
