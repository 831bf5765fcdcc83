/** Keeps one item for each key: the last one, at the index of the first. */
export function deduplicateBy<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}
