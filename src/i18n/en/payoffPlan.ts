export const payoffPlan = {
  title: 'Payoff plan',
  subtitle: 'An estimate from your Baseline',
  invitation: 'See how to clear your debts sooner',
  emptyTitle: 'Nothing to plan',
  emptyMessage: 'No debt would be paid off sooner by paying extra.',
  methods: { minimums: 'Minimums', snowball: 'Snowball', avalanche: 'Avalanche' },
  strategy: 'Method',
  strategyHints: {
    snowball: 'Smallest balance first. Each cleared debt’s payment rolls on to the next.',
    avalanche:
      'Highest rate first, leaving interest-free balances until their offer ends. Each cleared debt’s payment rolls on to the next.',
  },
  extra: 'Extra each month',
  options: 'Debts and start date',
  optionsSummary: '{{selected, integer}} of {{total, integer}} included',
  optionsSummaryFrom: '{{selected, integer}} of {{total, integer}} included, from {{date, day}}',
  debts: 'Debts to include',
  noDebts: 'Choose at least one debt',
  start: 'Start from',
  startHint: 'Extras go with the payments from this day on, and tomorrow at the earliest.',
  incomplete: 'Enter an amount and a start date, and include at least one debt.',
  headline: {
    allDebts: '{{amount, money}} extra a month could clear your debts by',
    someDebts: '{{amount, money}} extra a month could clear the included debts by',
    allDebtsNoExtra:
      'Just rolling each finished payment on to the next debt could clear them all by',
    someDebtsNoExtra: 'Just rolling each finished payment on could clear the included debts by',
    never: 'With {{amount, money}} extra a month, clearing these debts would take',
    saving: 'About {{amount, money}} less interest than minimums only',
    endless: 'Minimums only would take over 50 years',
  },
  largest: {
    limitedTitle: 'Your forecast can bear up to {{amount, money}} extra',
    exceededTitle: 'Your forecast can bear only {{amount, money}} extra',
    limited:
      'Any more each month, and a paying account is expected to go short within 5 years. It leaves nothing for surprises.',
    clearsAll: 'That is enough to clear each of these debts at its next payment.',
    use: 'Use {{amount, money}}',
    noRoomTitle: 'Your forecast has no room for an extra yet',
    noRoom: 'Any extra is expected to leave a paying account short within 5 years.',
    short:
      'With this plan, {{name}} is expected to go short on {{date, day}}, even with nothing extra.',
    outdated: 'Confirm the balance of {{name}} on Forecast to see how much extra you can afford.',
    startLater: 'Start from {{date, day}} instead',
    noAccount: 'No open account pays {{name}}, so Tideline cannot tell what you can afford.',
  },
  comparison: {
    title: 'Side by side',
    debtFree: 'Debt-free',
    interest: 'Total interest',
    position: '{{position}}. {{name}}',
    longRunNote: 'Where debts last over 50 years, the interest is for those 50 years.',
  },
  chart: {
    title: 'What you would owe',
    summary:
      'Total owed over time. Debt-free with minimums only: {{minimums}}. Snowball: {{snowball}}. Avalanche: {{avalanche}}.',
  },
  steps: {
    title: 'What to pay, on top of the minimums',
    showAll: 'Show all {{count, integer}} steps',
  },
  save: 'Save as a scenario',
  nothingToSave: 'Enter an extra amount first: this plan has no extra payments.',
  scenarioName: '{{method}}, {{amount, money}} extra',
  saved: 'Saved as a scenario',
} as const;
