export const posting = {
  transferTo: 'Transfer to {{name}}',
  transferFrom: 'Transfer from {{name}}',
  internalTransfer: '{{from}} to {{to}}',
  spend: 'Spend',
  loggedSpend: 'Logged spend',
  debtPayment: 'Debt payment',
  budgetShare: 'Budget share',
  interestCharged: 'Overdraft interest',
  creditInterestCharged: 'Interest charged',
  interestEarned: 'Interest earned',
  status: { settled: 'Already in balance', internal: 'Total unchanged' },
} as const;
