/**
 * Returns an integer from `minimum` through `maximum` that passes `isAccepted` while the next one
 * does not, or `maximum`. `minimum` is taken to pass.
 */
export function findLargestInteger(
  minimum: number,
  maximum: number,
  isAccepted: (value: number) => boolean,
): number {
  let accepted = minimum;
  let rejected = maximum + 1;
  while (rejected - accepted > 1) {
    const middle = accepted + Math.floor((rejected - accepted) / 2);
    if (isAccepted(middle)) accepted = middle;
    else rejected = middle;
  }
  return accepted;
}
