/** Returns a copy of `items` in ascending code-unit order of `getText`. The sort is stable. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return [...items].sort((left, right) => {
    const leftText = getText(left);
    const rightText = getText(right);
    if (leftText === rightText) return 0;
    return leftText < rightText ? -1 : 1;
  });
}
