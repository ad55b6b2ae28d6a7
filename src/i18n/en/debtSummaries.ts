export const debtSummaries = {
  payoff: {
    nothingOwed: 'Nothing owed',
    tooLarge: 'Grows too large to work out',
    notPaidOff: 'Not paid off within 5 years',
    endBalance: '{{amount, money}} owed in 5 years',
    longRun: 'At this rate: {{year}}',
    paidOff: 'Paid off on {{dates}}',
    date: '{{date, fullDay}}',
    clearsAgain: '{{date, fullDay}}, then used and clear again on {{clearedAgainDate, fullDay}}',
    owesAgain: '{{date, fullDay}}, then used again: {{amount, money}} owed in 5 years',
  },
  event: {
    purchase: 'Spend {{amount, money}} on {{name}} on {{date, day}}',
    freePurchase:
      'Spend {{amount, money}} on {{name}} on {{date, day}}, interest-free until {{until, day}}',
    fee: 'A fee of {{amount, money}} on {{name}} on {{date, day}}',
    extra_payment: 'Pay {{amount, money}} extra off {{name}} on {{date, day}}',
    monthlyExtra: 'Pay {{amount, money}} extra off {{name}} each month from {{date, day}}',
    monthlyExtraUntil:
      'Pay {{amount, money}} extra off {{name}} each month from {{date, day}} to {{until, day}}',
    limit_change: 'The limit on {{name}} becomes {{amount, money}} on {{date, day}}',
  },
} as const;
