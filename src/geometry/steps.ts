import type { Steps } from '../longWork';

// Steps that yield a number report the share of their work that is done, from 0 to 1.

/** Visits the items a few at a time. */
export function* inTurn<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
  itemsAStep = 32,
): Steps {
  for (let index = 0; index < items.length; index++) {
    visit(items[index]!, index);
    if ((index + 1) % itemsAStep === 0) yield index / items.length;
  }
}

/** Runs steps as one stage of a larger work, which they take from the share `from` to the share `to`. */
export function* stage<Result>(from: number, to: number, steps: Steps<Result>): Steps<Result> {
  let share = 0;
  for (;;) {
    const next = steps.next();
    if (next.done) return next.value;
    if (typeof next.value === 'number') share = Math.max(share, next.value);
    yield from + share * (to - from);
  }
}

/** Works out each item in steps of its own, as an equal stage of the whole. */
export function* inStages<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(yield* stage(index / items.length, (index + 1) / items.length, work(item)));
    yield (index + 1) / items.length;
  }
  return results;
}

/** Runs steps to their end without giving way. */
export function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const next = steps.next();
    if (next.done) return next.value;
  }
}
