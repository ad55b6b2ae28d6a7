/** A failure caused by the input, reported by its message alone. */
export class ReplayError extends Error {}
