export const chart = { failed: 'The chart could not be drawn' } as const;
