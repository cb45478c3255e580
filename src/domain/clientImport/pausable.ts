/** Long work that yields its completed fraction wherever the caller may pause or cancel it. */
export type Pausable<Result> = Generator<number, Result, void>;

/** The completed fractions of some work at the start and the end of one of its parts. */
export type ProgressRange = [startFraction: number, endFraction: number];

/** The rows handled between two pauses. */
export const BATCH_SIZE = 500;

export function* visitInBatches<Item>(
  items: readonly Item[],
  [startFraction, endFraction]: ProgressRange,
  visitItem: (item: Item) => void,
): Pausable<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) yield startFraction + (endFraction - startFraction) * (start / items.length);
    items.slice(start, start + BATCH_SIZE).forEach(visitItem);
  }
}

export function runWithoutPausing<Result>(work: Pausable<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}
