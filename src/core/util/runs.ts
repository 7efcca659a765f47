/** Splits `items` into runs of consecutive items, between each two for which `isBoundary` holds. */
export function splitIntoRuns<Item>(
  items: Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && !isBoundary(run.at(-1)!, item)) {
      run.push(item);
    } else {
      runs.push([item]);
    }
  }
  return runs;
}
