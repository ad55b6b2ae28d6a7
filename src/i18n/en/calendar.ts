export const calendar = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  chooseMonth: 'Choose a month',
  year: 'Year',
  dayFigures: 'net {{net, signedMoney}}, balance {{balance, money}}',
  key: 'Each day shows its net cashflow over its closing balance, rounded. Tap a day for the exact figures.',
  alerts: {
    pastLimit: 'An account is past its limit',
    belowZero: 'An account is below zero',
    atRisk: 'Short in the worst case',
  },
  summary: {
    net: 'Net this month',
    remainingNet: 'Net from today',
  },
  noAccounts: {
    title: 'No balances to show yet',
    message: 'Add an account to see what each day brings in and takes out.',
  },
} as const;
