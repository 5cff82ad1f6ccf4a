/** Returns a copy of `items` in ascending code-unit order of `getText`. The sort is stable. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return [...items].sort((left, right) => {
    const leftText = getText(left);
    const rightText = getText(right);
    if (leftText === rightText) return 0;
    return leftText < rightText ? -1 : 1;
  });
}

/** Counts, by binary search, the items that satisfy `predicate`. They must all come first. */
export function countLeadingItems<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(items[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}
