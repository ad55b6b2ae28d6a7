export const posting = {
  transferTo: 'Transfer to {{name}}',
  transferFrom: 'Transfer from {{name}}',
  internalTransfer: '{{from}} to {{to}}',
  spend: 'Spend',
  loggedSpend: 'Logged spend',
  debtPayment: 'Debt payment',
  budgetShare: 'Daily share of budget',
  interestCharged: 'Overdraft interest',
  creditInterestCharged: 'Interest charged',
  interestEarned: 'Interest earned',
  status: { settled: 'Already in balance', internal: 'Total unchanged' },
} as const;
