export const dayDetail = {
  previousDay: 'Previous day',
  nextDay: 'Next day',
  addItem: 'Add on this day',
  addScenarioItem: 'Add to this scenario',
  openingBalance: 'Opening balance',
  net: 'Net cashflow',
  joiningAccount: '{{name}} joins the total',
  budgetShares: '{{total, integer}} budgets',
  showBudgetShares: 'Tap to see each daily share',
  empty: 'Nothing goes in or out on this day.',
  assumedInterest:
    'This interest includes days before the forecast starts. They are taken to have closed at the balance you entered.',
  alerts: {
    belowZero: '{{name}} closes below zero, at {{amount, money}}.',
    pastLimit: '{{name}} closes past its limit, at {{amount, money}}.',
  },
  worstAlerts: {
    belowZero: 'In the worst case, {{name}} closes below zero, at {{amount, money}}.',
    pastLimit: 'In the worst case, {{name}} closes past its limit, at {{amount, money}}.',
  },
} as const;
